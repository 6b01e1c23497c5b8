import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { Card, Notice, TextField } from '@/ui';

import { DraftJobCard } from './DraftJobCard';
import { DraftRequestCard } from './DraftRequestCard';
import { containsHouseNumber } from './houseNumber';
import type { ListingControl } from './schema';
import type { TextDraft } from './useTextDraft';

interface TextStepProps {
  home: Home;
  control: ListingControl;
  textDraft: TextDraft;
}

export function TextStep({ home, control, textDraft }: TextStepProps): ReactElement {
  const { t } = useTranslation('selling');
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const showsExactLocation = useWatch({ control, name: 'showsExactLocation' });
  const { jobId, followJob, markHandled, discardJob } = textDraft;

  return (
    <>
      {jobId ? (
        <DraftJobCard
          key={jobId}
          jobId={jobId}
          currentText={text.trim()}
          onApply={(newText) => {
            onChange(newText);
            markHandled(jobId);
          }}
          onDiscard={() => discardJob(jobId)}
        />
      ) : (
        <DraftRequestCard homeId={home.id} startsExpanded={text === ''} onStarted={followJob} />
      )}
      {!showsExactLocation && containsHouseNumber(text, home.address) && (
        <Notice tone="warning" message={t('text.houseNumber')} />
      )}
      <Card className="pb-1">
        <TextField
          multiline
          ref={ref}
          label={t('text.label')}
          placeholder={t('text.placeholder')}
          value={text}
          error={error?.message}
          scrollEnabled={false}
          style={{ minHeight: 280 }}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </Card>
    </>
  );
}
