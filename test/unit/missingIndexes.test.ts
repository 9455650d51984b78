import {
  findExemptedFields,
  findMissingIndexes,
} from '../support/missingIndexes';

function buildIndex(
  collectionGroup: string,
  fieldPaths: string[],
  queryScope = 'COLLECTION',
) {
  const fields = fieldPaths.map(fieldPath => ({
    fieldPath,
    order: 'ASCENDING',
  }));
  return { collectionGroup, queryScope, fields };
}

const INDEX_FILE = {
  indexes: [buildIndex('commands', ['type', 'state', 'createdAt'])],
  fieldOverrides: [
    { collectionGroup: 'media', fieldPath: 'createdAt', indexes: [] },
    { collectionGroup: 'watches', fieldPath: 'latestFix', indexes: [] },
    {
      collectionGroup: 'messages',
      fieldPath: 'createdAt',
      indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
    },
  ],
};

describe('findMissingIndexes', () => {
  const SOURCE = "orderBy('createdAt'); where('dueAt', '<=', now)";

  it.each([
    [
      'a declared composite index',
      buildIndex('commands', ['state', 'type', 'createdAt']),
    ],
    [
      'an equality-only query',
      buildIndex('guardianships', ['state', 'watchId']),
    ],
    [
      'a declared collection-group field',
      buildIndex('messages', ['createdAt'], 'COLLECTION_GROUP'),
    ],
  ])('accepts %s', (_, usedIndex) => {
    expect(findMissingIndexes(INDEX_FILE, [usedIndex], SOURCE)).toEqual([]);
  });

  it.each([
    [
      'COLLECTION alerts (type ASCENDING, createdAt ASCENDING)',
      buildIndex('alerts', ['type', 'createdAt']),
    ],
    [
      'COLLECTION alerts (type ASCENDING, dueAt ASCENDING)',
      buildIndex('alerts', ['type', 'dueAt']),
    ],
    [
      'COLLECTION_GROUP alerts (dueAt ASCENDING)',
      buildIndex('alerts', ['dueAt'], 'COLLECTION_GROUP'),
    ],
    [
      'COLLECTION watches (imei ASCENDING, latestFix ASCENDING)',
      buildIndex('watches', ['imei', 'latestFix']),
    ],
    [
      'COLLECTION_GROUP messages (createdAt DESCENDING)',
      {
        ...buildIndex('messages', [], 'COLLECTION_GROUP'),
        fields: [{ fieldPath: 'createdAt', order: 'DESCENDING' }],
      },
    ],
  ])('reports %s', (expected, usedIndex) => {
    expect(findMissingIndexes(INDEX_FILE, [usedIndex], SOURCE)).toEqual([
      expected,
    ]);
  });
});

describe('findExemptedFields', () => {
  it.each([
    ["collection('media').orderBy('createdAt')", ['createdAt']],
    [
      "watches.where('latestFix.recordedAt', '<', cutoff)",
      ['latestFix.recordedAt'],
    ],
    ["collection('messages').orderBy('createdAt')", ['createdAt']],
    ["collectionGroup('messages').orderBy('createdAt')", []],
    ["collection('media').where('kind', '==', 'photo')", []],
  ])('finds in %s the fields %j', (source, expected) => {
    expect(findExemptedFields(INDEX_FILE, source)).toEqual(expected);
  });
});
