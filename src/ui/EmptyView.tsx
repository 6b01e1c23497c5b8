import type { ComponentProps, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { SceneIllustration } from './illustrations/SceneIllustration';
import type { SceneName } from './illustrations/sceneShapes';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyViewProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** A drawn picture, shown instead of `icon`. */
  scene?: SceneName;
  illustration?: ReactNode;
  action?: ComponentProps<typeof Button>;
  className?: string;
}

export function EmptyView({
  title,
  message,
  icon,
  tone,
  scene,
  illustration = scene && <SceneIllustration scene={scene} />,
  action,
  className = '',
  children,
}: EmptyViewProps): ReactElement {
  return (
    <View className={`grow items-center justify-center gap-4 py-2 ${className}`}>
      {illustration ?? (icon && <IconDisc icon={icon} tone={tone} size={72} />)}
      <View className="max-w-80 gap-1.5 px-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="callout" color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button className="w-full max-w-[326px]" {...action} />}
      {children}
    </View>
  );
}
