import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** The label of the button that answers yes. */
  action: string;
  danger?: boolean;
  /** The label of a gentler way out, such as "Archive instead". */
  alternative?: string;
  cancel?: string;
}

type Answer = 'yes' | 'alternative' | 'no';

const useQuestions = create<{
  asked: (Question & { answer: (answer: Answer) => void }) | null;
  hosts: string[];
}>(() => ({ asked: null, hosts: [] }));

export function ask(question: Question): Promise<Answer> {
  useQuestions.getState().asked?.answer('no');
  return new Promise((resolve) => {
    const answer = (given: Answer): void => {
      useQuestions.setState({ asked: null });
      resolve(given);
    };
    useQuestions.setState({ asked: { ...question, answer } });
  });
}

export async function confirm(question: Omit<Question, 'alternative'>): Promise<boolean> {
  return (await ask(question)) === 'yes';
}

/** Shows the current question. Each sheet has a host of its own, and the last one to open wins. */
export function ConfirmHost({ nested }: { nested?: boolean }): ReactNode {
  const id = useId();
  const asked = useQuestions((state) => (state.hosts.at(-1) === id ? state.asked : null));
  useEffect(() => {
    useQuestions.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useQuestions.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  if (!asked) return null;
  const { title, message, action, danger, alternative, cancel = 'Cancel', answer } = asked;
  return (
    <SheetFrame
      nested={nested}
      title={title}
      onClose={() => answer('no')}
      footer={
        <>
          <Button
            large
            kind={danger ? 'danger' : 'primary'}
            label={action}
            onPress={() => answer('yes')}
          />
          {alternative !== undefined && (
            <Button large label={alternative} onPress={() => answer('alternative')} />
          )}
          <Button kind="quiet" label={cancel} onPress={() => answer('no')} />
        </>
      }
    >
      <Text>{message}</Text>
    </SheetFrame>
  );
}
