import { expect, it } from 'vitest';
import { schemaOf } from '../entities/entities';
import { ValidationError } from '../validation';
import { byField, parseByField } from './byField';

const ID = '00000000-0000-7000-8000-000000000001';
const level = (label, colorHex) => ({
  id: ID,
  updatedAt: 1,
  deleted: false,
  systemId: ID,
  label,
  colorHex,
  rank: 0,
  unranked: false,
});
const rows = [level(' Blue ', '#2f6fd6'), level('Red', '#FF0000'), level(' Blue ', '#FF0000')];

it('gives the rows that the schema gives, tidied alike', () => {
  expect(parseByField('gradeLevels', byField('gradeLevels', rows))).toEqual(
    schemaOf('gradeLevels').array().parse(rows),
  );
});

it.each([
  ['a bad value', { label: ['Blue', '', 'Blue'] }],
  ['a short list', { rank: [0, 0] }],
  ['a long list', { rank: [0, 0, 0, 0] }],
  ['a missing field', { rank: undefined }],
  ['missing ids', { id: undefined }],
])('refuses %s', (_, fault) => {
  const lists = { ...byField('gradeLevels', rows), ...fault };
  expect(() => parseByField('gradeLevels', lists)).toThrow(ValidationError);
});
