import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

import { splitIntoGroups } from './crypto/keys';

const GROUPS_PER_LINE = 3;
const CODE_STYLE = { letterSpacing: 1, lineHeight: 38 };

/** One selectable text, so that a long press copies the whole code. Screen readers spell it. */
export function RecoveryCodeText({ code }: { code: string }): ReactElement {
  const groups = splitIntoGroups(code);
  const lines = chunk(groups, GROUPS_PER_LINE).map((lineGroups) => lineGroups.join(' - '));
  return (
    <View className="rounded-control bg-accent-tint px-2 py-4">
      <Text
        selectable
        tabular
        testID="recovery-code"
        variant="title"
        className="text-center"
        style={CODE_STYLE}
        aria-label={groups.map((group) => [...group].join(' ')).join(', ')}
      >
        {lines.join('\n')}
      </Text>
    </View>
  );
}
