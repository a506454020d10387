import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Span, Text } from '@/components/Text';
import { findDepartmentName } from '@/lib/directory/directoryIndex';
import { joinDetails } from '@/lib/formatText';
import { useDirectory } from '@/services/directory';

import type { MentionInput } from './useMentionInput';

type Props = { input: MentionInput };

/** The list above a composer. Renders nothing while there is no suggestion. */
export function MentionSuggestions({ input: { suggestions, selectSuggestion } }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const directory = useDirectory().data;
  if (suggestions.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" className="max-h-[158px] grow-0 border-b border-border">
      {suggestions.map((member) => {
        // The title and department tell apart members who have the same name.
        const details = joinDetails(member.title, findDepartmentName(directory, member.id));
        return (
          <Pressable
            key={member.id}
            role="button"
            aria-label={joinDetails(t('mention.suggestion', { name: member.name }), details)}
            onPress={() => selectSuggestion(member)}
            className="min-h-11 flex-row items-center gap-2.5 px-4 active:bg-fill"
          >
            <Avatar member={member} size={28} />
            <Text variant="secondary" color="foreground-muted" numberOfLines={1} className="flex-1">
              <Span weight="semibold" color="foreground">
                {member.name}
              </Span>
              {`  ${details}`}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
