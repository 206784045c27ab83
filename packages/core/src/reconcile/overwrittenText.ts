import type { EntityName, Row } from '../entities/entities';
import { fieldGroupsOf, stampOf, valuesIn, type FieldGroup } from '../entities/stamps';
import { tombstone } from '../entities/tombstone';

export interface OverwrittenText {
  field: string;
  text: string;
}

const textIn = (row: Row, group: FieldGroup): string => valuesIn(row, group).flat().join(', ');

export function hasTypedText(entity: EntityName): boolean {
  return fieldGroupsOf(entity).some(({ isTypedText }) => isTypedText);
}

/** The text of one version of a row that the merged row replaces, by an edit that hadn't seen it. */
export function overwrittenText(entity: EntityName, version: Row, merged: Row): OverwrittenText[] {
  if (merged.deleted) return [];
  return fieldGroupsOf(entity).flatMap((group) => {
    const text = group.isTypedText ? textIn(version, group) : '';
    if (text === '' || textIn(merged, group).includes(text)) return [];
    const [writtenAt = 0] = stampOf(version, group);
    const wasSeen = stampOf(merged, group).includes(writtenAt, 1);
    const isStandIn = text === textIn(tombstone(entity, version), group);
    return wasSeen || isStandIn ? [] : [{ field: group.name, text }];
  });
}
