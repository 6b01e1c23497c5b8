import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useServices, type FileContent } from '@/platform';
import { ActionBar, Button, Card, Icon, Notice, Text } from '@/ui';

import { CaptureGuide } from './CaptureGuide';
import type { CaptureStep } from './documents';
import { Heading, PassportPage } from './PassportPage';
import { PhotoPreview } from './PhotoPreview';

const DOCUMENT_TIPS = ['corners', 'legible', 'glare'] as const;
const SELFIE_TIPS = ['face', 'uncovered', 'light'] as const;

interface CapturePageProps extends Pick<CaptureStep, 'subject'> {
  photo: FileContent | undefined;
  progress: ReactNode;
  onPick: (photo: FileContent | undefined) => void;
  onConfirm: () => void;
}

export function CapturePage({
  subject,
  photo,
  progress,
  onPick,
  onConfirm,
}: CapturePageProps): ReactElement {
  const { t } = useTranslation(['passport', 'common']);
  const { photoPicker } = useServices();
  const [status, setStatus] = useState<'open' | 'picked' | 'cancelled' | 'denied' | 'failed'>();
  const isSelfie = subject === 'selfie';
  const isDenied = status === 'denied';

  async function pickPhoto(source: 'camera' | 'frontCamera' | 'gallery'): Promise<void> {
    setStatus('open');
    try {
      const result = await photoPicker.pickPhoto(source);
      setStatus(result.status);
      if (result.status === 'picked') onPick(result.photo);
    } catch {
      setStatus('failed');
    }
  }

  const footer = photo ? (
    <ActionBar>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('capture.retake')}
        onPress={() => onPick(undefined)}
      />
      <Button className="flex-1" label={t('capture.confirm')} onPress={onConfirm} />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button
        variant={isDenied ? 'primary' : 'secondary'}
        icon="images"
        label={t('capture.gallery')}
        disabled={status === 'open'}
        onPress={() => void pickPhoto('gallery')}
      />
      <Button
        className="flex-1"
        variant={isDenied ? 'secondary' : 'primary'}
        icon="camera"
        label={t('capture.camera')}
        loading={status === 'open'}
        onPress={() => void pickPhoto(isSelfie ? 'frontCamera' : 'camera')}
      />
    </ActionBar>
  );

  return (
    <PassportPage pinned={progress} footer={footer}>
      <Heading
        title={t(`subjects.${subject}.title`)}
        message={photo ? t('capture.check') : t(`subjects.${subject}.message`)}
      />
      {isDenied && (
        <Notice
          tone="warning"
          message={t('capture.denied')}
          action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {status === 'failed' && <Notice tone="danger" message={t('capture.failed')} />}
      <View className="overflow-hidden rounded-card bg-brand-navy" style={{ aspectRatio: 4 / 3 }}>
        {photo ? (
          <PhotoPreview photo={photo} label={t(`subjects.${subject}.label`)} />
        ) : (
          <CaptureGuide subject={subject} />
        )}
      </View>
      <Card className="gap-2.5">
        {(isSelfie ? SELFIE_TIPS : DOCUMENT_TIPS).map((tip) => (
          <View key={tip} className="flex-row items-center gap-2.5">
            <Icon name="checkmark" size={18} color="accent" />
            <Text variant="callout" className="flex-1">
              {t(`tips.${tip}`)}
            </Text>
          </View>
        ))}
      </Card>
    </PassportPage>
  );
}
