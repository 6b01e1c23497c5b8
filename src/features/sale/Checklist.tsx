import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistItemResponse } from '@/api';
import { getDocumentHref, getNewDocumentHref } from '@/features/documents';
import { useOwnListings } from '@/features/selling';
import { useDocuments } from '@/features/vault';
import { useOnlineAction } from '@/offline';
import { Badge, Button, Icon, Row, RowGroup, Text, Touchable } from '@/ui';

import { getOtherSide, type SaleProps } from './saleRules';
import { useSaleActions } from './useSaleActions';

interface DocumentLinkProps {
  homeId: string;
  item: ChecklistItemResponse;
}

/** Opens the vault's document of the item's type, or the form that adds one. */
function DocumentLink({ homeId, item }: DocumentLinkProps): ReactElement | null {
  const { t } = useTranslation('sale');
  const { records: documents } = useDocuments(homeId);
  const type = item.documentType;
  if (!documents || !type) return null;
  const document = documents.find((candidate) => candidate.type === type);
  const label = t(document ? 'checklist.open' : 'checklist.add');
  const href = document
    ? getDocumentHref(homeId, document.id)
    : getNewDocumentHref(homeId, { type });
  return (
    <Button
      variant={document ? 'tinted' : 'text'}
      size="small"
      label={label}
      aria-label={`${label}: ${t(`items.${item.id}`)}`}
      onPress={() => router.push(href)}
    />
  );
}

export function Checklist({
  chat,
  sale,
  isEditable,
}: SaleProps & { isEditable: boolean }): ReactElement {
  const { t } = useTranslation('sale');
  const { setItemChecked } = useSaleActions({ chat, sale });
  const { runAction } = useOnlineAction(t('offline'));
  const homeId = useOwnListings().listings?.find(({ id }) => id === chat.listingId)?.homeId;
  const otherSide = getOtherSide(chat.role);
  const ownItems = sale.checklist.filter(({ owedBy }) => owedBy === chat.role);
  const otherItems = sale.checklist.filter(({ owedBy }) => owedBy === otherSide);

  function getTitle(party: 'you' | 'buyer' | 'seller', items: ChecklistItemResponse[]): string {
    const checkedCount = items.filter(({ isChecked }) => isChecked).length;
    return `${t(`checklist.owedBy.${party}`)} · ${checkedCount}/${items.length}`;
  }

  function getDetail({ step, isRequiredByLaw }: ChecklistItemResponse): string {
    const due = t(`steps.${step}.due`);
    return isRequiredByLaw ? `${due} · ${t('checklist.requiredByLaw')}` : due;
  }

  return (
    <>
      <RowGroup title={getTitle('you', ownItems)} footnote={t('checklist.footnote')}>
        {ownItems.map((item) => (
          <View key={item.id} className="flex-row items-center gap-1 pr-3">
            <Touchable
              role="checkbox"
              aria-checked={item.isChecked}
              feedback="row"
              disabled={!isEditable}
              onPress={() => runAction(() => setItemChecked(item.id, !item.isChecked))}
              className="min-h-12 flex-1 flex-row items-center gap-3 py-2.5 pl-4"
            >
              <Icon
                name={item.isChecked ? 'checkbox' : 'square-outline'}
                size={24}
                color={item.isChecked ? 'accentGraphic' : 'outline'}
              />
              <View className="flex-1">
                <Text variant="callout" weight="semibold">
                  {t(`items.${item.id}`)}
                </Text>
                <Text variant="footnote" color="muted">
                  {getDetail(item)}
                </Text>
              </View>
            </Touchable>
            {homeId ? <DocumentLink homeId={homeId} item={item} /> : null}
          </View>
        ))}
      </RowGroup>
      <RowGroup title={getTitle(otherSide, otherItems)}>
        {otherItems.map((item) => (
          <Row
            key={item.id}
            label={t(`items.${item.id}`)}
            detail={getDetail(item)}
            trailing={
              <Badge
                tone={item.isChecked ? 'success' : 'neutral'}
                label={t(item.isChecked ? 'checklist.provided' : 'checklist.pending')}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
