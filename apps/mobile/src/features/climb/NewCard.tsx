import { keepDraft, type DraftCard } from '@logbook/client/deck/play';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { Outcome } from '@logbook/core/entities/entities';
import type { PlacedProblem } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { PhotoSheet } from '@/shared/photos/PhotoSheet';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { useLargeText } from '@/ui/textScale';
import { toast } from '@/ui/toast';
import { CardFace } from './CardFace';
import { DraftFoot } from './DraftFoot';
import { SwipeCard } from './SwipeCard';
import { UnderCard } from './UnderCard';

interface NewCardProps {
  layout: GymLayout;
  draft: DraftCard;
  shown: PlacedProblem;
  onChange: (draft: DraftCard | null) => void;
  onSwipe: (outcome: Outcome) => Promise<boolean>;
}

/** A draft on top of the deck. It is stored only when it is logged or kept. */
export function NewCard({ layout, draft, shown, onChange, onSwipe }: NewCardProps): ReactNode {
  const run = useCommand();
  const [choosingPhoto, setChoosingPhoto] = useState(false);
  const largeText = useLargeText();
  const photoButton = { icon: Camera, label: 'Photo', onPress: () => setChoosingPhoto(true) };
  const keep = async (): Promise<void> => {
    onChange(null);
    const kept = await run(keepDraft, draft);
    if (!kept) return onChange(draft);
    const open = (): void => router.navigate(`/problem/${kept.result}`);
    toast({ message: `Kept ${problemName(shown)}`, action: { label: 'Open', onPress: open } });
  };
  return (
    <>
      <SwipeCard
        onSwipe={onSwipe}
        scrollingFoot={
          <DraftFoot
            layout={layout}
            fields={draft.fields}
            onChange={(patch) => onChange({ ...draft, fields: { ...draft.fields, ...patch } })}
          />
        }
      >
        <CardFace
          of={shown}
          photo={draft.photo}
          reason="New problem · saved when logged"
          hint="Hold colour is optional"
        />
      </SwipeCard>
      <UnderCard>
        <Button kind="quiet" label="Cancel" onPress={() => onChange(null)} />
        {largeText ? <IconButton {...photoButton} /> : <Button kind="quiet" {...photoButton} />}
        <Button kind="quiet" label="Keep for later" onPress={() => void keep()} />
      </UnderCard>
      {choosingPhoto && (
        <PhotoSheet
          hasPhoto={draft.photo !== null}
          onChange={(photo) => onChange({ ...draft, photo })}
          onClose={() => setChoosingPhoto(false)}
        />
      )}
    </>
  );
}
