import { readdirSync, readFileSync } from 'node:fs';
import { LOOPBACK_HOST, type Environment } from '../../dev/environments';
import indexFile from '../../firestore.indexes.json';
import { getHandlerProjectId, WORKER_ENVIRONMENTS } from './environments';
import {
  findExemptedFields,
  findMissingIndexes,
  type Index,
} from './missingIndexes';

interface IndexUsage {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

async function fetchUsedIndexes(
  { ports }: Environment,
  projectId: string,
): Promise<Index[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage of ${projectId} returned ${response.status}`);
  }
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    // name is projects/{id}/databases/{id}/collectionGroups/{id}/indexes/_
    collectionGroup: name.split('/')[5],
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

function readShippedSources() {
  return ['src', 'functions/src']
    .flatMap(directory =>
      readdirSync(directory, { recursive: true }).map(
        name => `${directory}/${name}`,
      ),
    )
    .filter(path => path.endsWith('.ts'))
    .map(path => ({ path, source: readFileSync(path, 'utf8') }));
}

/** Throws an error with one line for each query that firestore.indexes.json would not serve in production. */
export async function checkIndexes() {
  const usedIndexes = await Promise.all(
    WORKER_ENVIRONMENTS.flatMap(environment =>
      [environment.projectId, getHandlerProjectId(environment)].map(projectId =>
        fetchUsedIndexes(environment, projectId),
      ),
    ),
  );
  const sourceFiles = readShippedSources();
  const allSource = sourceFiles.map(({ source }) => source).join('\n');

  const errorMessages = [
    ...findMissingIndexes(indexFile, usedIndexes.flat(), allSource).map(
      index => `firestore.indexes.json lacks the index ${index}`,
    ),
    ...sourceFiles.flatMap(({ path, source }) =>
      findExemptedFields(indexFile, source).map(
        field =>
          `${path} queries ${field}, which firestore.indexes.json exempts`,
      ),
    ),
  ];
  if (errorMessages.length > 0) {
    throw new Error(errorMessages.join('\n'));
  }
}
