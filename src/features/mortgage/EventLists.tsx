import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { MortgageResponse } from '@/api';
import { useFormatter } from '@/format';
import { Button, Card, Row, RowGroup, SectionHeading, Text } from '@/ui';

import type { EventEditorProps } from './EventSheet';
import { formatRate } from './formatRate';
import { PrepaymentSheet } from './PrepaymentSheet';
import { RateChangeSheet } from './RateChangeSheet';
import { useRejectedEvent, type EventKind } from './useRejectedEvent';

interface EventListsProps {
  homeId: string;
  mortgage: MortgageResponse;
  endDate: string;
}

interface EventListProps extends EventListsProps {
  kind: EventKind;
  rows: { id: string; date: string; value: string; detail?: string }[];
  Sheet: ComponentType<EventEditorProps>;
}

function EventList({ homeId, mortgage, endDate, kind, rows, Sheet }: EventListProps): ReactElement {
  const { t } = useTranslation(['mortgage', 'common']);
  const { formatDate } = useFormatter();
  // The sheet stays mounted for its closing animation; a new `key` resets its form.
  const [editor, setEditor] = useState<{ key: string; eventId: string; visible: boolean }>();
  const rejectedEditId = useRejectedEvent(kind)?.editId;

  // The rejected event's id may be deleted, so the correction takes the edit's UUID as a new id.
  if (rejectedEditId && editor?.key !== rejectedEditId) {
    setEditor({ key: rejectedEditId, eventId: rejectedEditId, visible: true });
  }

  function closeSheet(): void {
    if (rejectedEditId) router.setParams({ rejectedEditId: undefined });
    setEditor(editor && { ...editor, visible: false });
  }

  function openSheet(eventId: string): void {
    setEditor({ key: generateUuid(), eventId, visible: true });
  }

  return (
    <Card padded={false} className="px-4 py-2">
      <SectionHeading
        title={t(`${kind}.title`)}
        trailing={
          <Button
            size="small"
            variant="tinted"
            icon="add"
            label={t('common:add')}
            aria-label={t(`${kind}.add`)}
            onPress={() => openSheet(generateUuid())}
          />
        }
      />
      {rows.length === 0 ? (
        <Text variant="footnote" color="muted" className="pb-2">
          {t(`${kind}.empty`)}
        </Text>
      ) : (
        <RowGroup variant="plain">
          {sortBy(rows, 'date')
            .reverse()
            .map(({ id, date, value, detail }) => (
              <Row
                key={id}
                label={formatDate(date)}
                detail={
                  date < mortgage.startDate || date > endDate ? t('event.outsideTerm') : detail
                }
                value={value}
                onPress={() => openSheet(id)}
              />
            ))}
        </RowGroup>
      )}
      {editor && (
        <Sheet
          key={editor.key}
          homeId={homeId}
          mortgage={mortgage}
          eventId={editor.eventId}
          visible={editor.visible || rejectedEditId !== undefined}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

export function EventLists(props: EventListsProps): ReactElement {
  const { t } = useTranslation('mortgage');
  const formatter = useFormatter();
  const { rateChanges, prepayments } = props.mortgage;

  return (
    <>
      <EventList
        {...props}
        kind="rateChanges"
        Sheet={RateChangeSheet}
        rows={rateChanges.map((event) => ({
          ...event,
          value: formatRate(event.annualRatePct, formatter),
        }))}
      />
      <EventList
        {...props}
        kind="prepayments"
        Sheet={PrepaymentSheet}
        rows={prepayments.map((event) => ({
          ...event,
          value: formatter.formatEuros(event.amount, { cents: !Number.isInteger(event.amount) }),
          detail: t(`prepayments.keeps.${event.keeps}`),
        }))}
      />
    </>
  );
}
