import { loadUsedTags } from '@logbook/client/problems/tags';
import { styleTags } from '@logbook/core/problems/styleTags';
import { completeTag, distinctTags } from '@logbook/core/problems/tags';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';

const SUGGESTIONS = 8;

interface TagsFieldProps {
  tags: string[];
  typed: string;
  error?: string;
  onType: (text: string) => void;
  /** Called with a suggestion, or with what was typed. */
  onAdd: (text: string) => void;
  onRemove: (tag: string) => void;
}

/** Chosen tags and a field for another, which completes from the tags already used. */
export function TagsField({
  tags,
  typed,
  error,
  onType,
  onAdd,
  onRemove,
}: TagsFieldProps): ReactNode {
  const used = useLogbookQuery(loadUsedTags) ?? [];
  const offered = distinctTags([...used, ...styleTags]);
  const suggestions = completeTag(typed, offered, tags).slice(0, SUGGESTIONS);
  return (
    <View style={styles.field}>
      <TextField
        label="Tags"
        placeholder="Such as dyno, crimps or balance"
        value={typed}
        error={error}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onType}
        onSubmitEditing={() => onAdd(typed)}
      />
      <ChipGrid>
        {tags.map((tag) => (
          <Chip
            key={tag}
            selected
            icon={X}
            label={tag}
            aria-label={`Remove tag ${tag}`}
            onPress={() => onRemove(tag)}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            icon={Plus}
            label={tag}
            aria-label={`Add tag ${tag}`}
            onPress={() => onAdd(tag)}
          />
        ))}
      </ChipGrid>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
