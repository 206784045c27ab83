import { sorted } from '@logbook/core/collections';
import type { ListedValue, ValueList } from '@logbook/core/import/reading/Glossary';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { Text } from '@/ui/Text';
import { Choices } from './importChoices';
import { ShortList } from './ShortList';
import { isTicked, meaningOptions, tickMeaning, valueName } from './valueWords';

type Meanings = Record<string, string>;

/** With more values than this, they can be answered all at once. */
const FEW = 3;

/** Asks once about each value of a column that isn't known. */
export function ValueQuestion({
  list,
  onAnswer,
}: {
  list: ValueList;
  onAnswer: (values: Meanings) => void;
}): ReactNode {
  const [given, setGiven] = useState<Meanings>({});
  const unknown = sorted(
    list.values.filter(({ meaning }) => meaning === undefined),
    (a, b) => b.rows - a.rows,
  );
  const forAll = (meaningOf: (value: ListedValue) => string): Meanings =>
    Object.fromEntries(unknown.map((value) => [value.id, meaningOf(value)]));
  const all = `All ${unknown.length}`;

  if (isTicked(list)) {
    return (
      <>
        <View>
          {unknown.length > FEW && (
            <CheckRow
              title={all}
              checked={unknown.every(({ id }) => given[id])}
              onChange={(ticked) => setGiven(forAll((value) => tickMeaning(value, ticked)))}
            />
          )}
          <ShortList
            items={unknown}
            renderItem={(value) => (
              <CheckRow
                key={value.id}
                title={value.text || valueName(value)}
                detail={plural(value.rows, 'row')}
                checked={Boolean(given[value.id])}
                onChange={(ticked) =>
                  setGiven({ ...given, [value.id]: tickMeaning(value, ticked) })
                }
              />
            )}
          />
        </View>
        <Button
          kind="primary"
          label="Continue"
          onPress={() => onAnswer(forAll((value) => tickMeaning(value, Boolean(given[value.id]))))}
        />
      </>
    );
  }

  const choice = (
    label: string,
    value: string | undefined,
    onChange: (meaning: string) => void,
  ): ReactNode => (
    <View key={label} role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Choices options={meaningOptions(list)} value={value} onChange={onChange} />
    </View>
  );
  return (
    <>
      {unknown.length > FEW && choice(all, undefined, (meaning) => setGiven(forAll(() => meaning)))}
      <ShortList
        items={unknown}
        shownAtFirst={8}
        renderItem={(value) => (
          <View key={value.id}>
            {choice(
              dotted(valueName(value), plural(value.rows, 'row')),
              given[value.id],
              (meaning) => setGiven({ ...given, [value.id]: meaning }),
            )}
          </View>
        )}
      />
      <Button
        kind="primary"
        label="Continue"
        disabled={Object.keys(given).length === 0}
        onPress={() => onAnswer(given)}
      />
    </>
  );
}
