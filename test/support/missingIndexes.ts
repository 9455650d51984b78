export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string }[];
}

/** The content of firestore.indexes.json. */
export interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope: string; order?: string }[];
  }[];
}

const QUERIED_FIELD_PATTERN = /\b(?:where|orderBy)\(\s*'([\w.]+)'/g;
const ORDERED_FIELD_PATTERN =
  /\borderBy\(\s*'([\w.]+)'|\bwhere\(\s*'([\w.]+)',\s*'(?:[<>!]|not-in)/g;

function findFields(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(match => match[1] ?? match[2]);
}

/** The equality fields precede the last field, and their order does not matter. */
function formatIndex({ collectionGroup, queryScope, fields }: Index) {
  const names = fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  const sortedNames = [...names.slice(0, -1).sort(), names.at(-1)];
  return `${queryScope} ${collectionGroup} (${sortedNames.join(', ')})`;
}

function hasSingleFieldIndexes(file: IndexFile, index: Index) {
  return index.fields.every(({ fieldPath, order }) => {
    const override = file.fieldOverrides.find(
      candidate =>
        candidate.collectionGroup === index.collectionGroup &&
        candidate.fieldPath === fieldPath,
    );
    if (!override) {
      return index.queryScope === 'COLLECTION';
    }
    return override.indexes.some(
      candidate =>
        candidate.queryScope === index.queryScope && candidate.order === order,
    );
  });
}

/**
 * Returns the usedIndexes that file lacks. Firestore serves an equality-only query
 * from single-field indexes, but the emulator reports it like an ordered one, so a
 * query counts as equality-only unless source orders or ranges over its last field.
 */
export function findMissingIndexes(
  file: IndexFile,
  usedIndexes: Index[],
  source: string,
) {
  const orderedFields = findFields(source, ORDERED_FIELD_PATTERN);
  const compositeIndexes = file.indexes.map(formatIndex);
  const missingIndexes = usedIndexes.filter(index => {
    const lastField = index.fields[index.fields.length - 1];
    const needsComposite =
      index.fields.length > 1 && orderedFields.includes(lastField.fieldPath);
    const isServedBySingleFields =
      !needsComposite && hasSingleFieldIndexes(file, index);
    return (
      !isServedBySingleFields && !compositeIndexes.includes(formatIndex(index))
    );
  });
  return [...new Set(missingIndexes.map(formatIndex))];
}

/**
 * Returns the exempted fields that one source file queries. The emulator does not
 * report a collection query on one field, so this reads the source: a field that
 * any collection exempts must be declared as indexed for a collection that the source names.
 */
export function findExemptedFields(file: IndexFile, source: string) {
  const exemptedFields = file.fieldOverrides
    .filter(({ indexes }) => indexes.length === 0)
    .map(({ fieldPath }) => fieldPath);
  const declaredFields = [
    ...file.fieldOverrides.flatMap(({ indexes, ...field }) =>
      indexes.map(({ queryScope }) => ({ ...field, queryScope })),
    ),
    ...file.indexes.flatMap(({ fields, ...index }) =>
      fields.map(({ fieldPath }) => ({ ...index, fieldPath })),
    ),
  ];
  const hasGroupQuery = /collectionGroup/i.test(source);
  const indexedFields = declaredFields
    .filter(({ collectionGroup }) => source.includes(collectionGroup))
    .filter(({ queryScope }) => queryScope === 'COLLECTION' || hasGroupQuery)
    .map(({ fieldPath }) => fieldPath);

  // A subfield inherits the exemption of its map.
  return findFields(source, QUERIED_FIELD_PATTERN).filter(
    field =>
      exemptedFields.includes(field.split('.')[0]) &&
      !indexedFields.includes(field),
  );
}
