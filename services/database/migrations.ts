/**
 * Creates the table of one synced collection. `data` holds the record as JSON, and each of
 * `queryColumns` mirrors the JSON field of its name so that SQL can index it.
 */
function createRecordTable(name: string, queryColumns: Record<string, string> = {}): string {
  const generatedColumns = Object.entries(queryColumns).map(
    ([column, type]) => `, ${column} ${type} AS (data ->> '${column}') STORED`,
  );
  return `
    CREATE TABLE ${name} (
      id TEXT PRIMARY KEY,
      data TEXT NOT NULL,
      updatedAt INTEGER NOT NULL,
      isDeleted INTEGER NOT NULL,
      syncState TEXT NOT NULL,
      serverUpdatedAt INTEGER
      ${generatedColumns.join('')}
    );
    CREATE INDEX ${name}Unsynced ON ${name} (syncState) WHERE syncState != 'synced';`;
}

/** Keeps `bookWords.isCovered` true exactly while the word is learned or already known. */
function createCoverageTrigger(table: string, event: string): string {
  return `
    CREATE TRIGGER ${table}Coverage${event} AFTER ${event} ON ${table} BEGIN
      UPDATE bookWords SET isCovered =
        EXISTS (SELECT 1 FROM wordProgress WHERE id = NEW.id AND isDeleted = 0)
        OR EXISTS (SELECT 1 FROM knownWords WHERE id = NEW.id AND isDeleted = 0)
      WHERE wordId = NEW.id;
    END;`;
}

const INITIAL_SCHEMA = `
  ${createRecordTable('studyPlans')}
  ${createRecordTable('wordProgress', {
    stage: 'INTEGER',
    lapses: 'INTEGER',
    status: 'TEXT',
    nextReviewAt: 'INTEGER',
    firstAnsweredOn: 'TEXT',
    lastReviewedOn: 'TEXT',
  })}
  CREATE INDEX wordProgressByDueTime ON wordProgress (nextReviewAt, id) WHERE isDeleted = 0;
  CREATE INDEX wordProgressIds ON wordProgress (id) WHERE isDeleted = 0;
  CREATE INDEX wordProgressByFirstAnswer ON wordProgress (firstAnsweredOn) WHERE isDeleted = 0;
  CREATE INDEX wordProgressByLastReview ON wordProgress (lastReviewedOn) WHERE isDeleted = 0;
  CREATE INDEX wordProgressByStage ON wordProgress (status, stage) WHERE isDeleted = 0;
  CREATE INDEX wordProgressByLapses ON wordProgress (lapses) WHERE isDeleted = 0;
  ${createRecordTable('starredWords', { starredAt: 'INTEGER' })}
  CREATE INDEX starredWordsIds ON starredWords (id) WHERE isDeleted = 0;
  CREATE INDEX starredWordsByTime ON starredWords (starredAt) WHERE isDeleted = 0;
  ${createRecordTable('knownWords')}
  CREATE INDEX knownWordsIds ON knownWords (id) WHERE isDeleted = 0;
  ${createRecordTable('checkIns')}
  CREATE INDEX checkInsIds ON checkIns (id) WHERE isDeleted = 0;
  ${createRecordTable('attempts', {
    exerciseId: 'TEXT',
    kind: 'TEXT',
    score: 'INTEGER',
    createdAt: 'INTEGER',
  })}
  CREATE INDEX attemptsByExercise ON attempts (exerciseId, score) WHERE isDeleted = 0;
  CREATE INDEX attemptsByKind ON attempts (kind, createdAt, score) WHERE isDeleted = 0;
  ${createRecordTable('mistakes', { exerciseId: 'TEXT', kind: 'TEXT', createdAt: 'INTEGER' })}
  ${createRecordTable('writingDrafts', { wordCount: 'INTEGER' })}
  ${createRecordTable('scenarioProgress', { done: 'INTEGER' })}
  ${createRecordTable('studyLogs', { date: 'TEXT', minutes: 'INTEGER' })}
  CREATE INDEX studyLogsByDate ON studyLogs (date, minutes) WHERE isDeleted = 0;

  CREATE TABLE localValues (key TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE catalogItems (
    catalog TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (catalog, id)
  );

  CREATE TABLE words (
    id TEXT NOT NULL UNIQUE,
    searchHeadword TEXT NOT NULL,
    meaningZh TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX wordsByHeadword ON words (searchHeadword, meaningZh);

  CREATE TABLE irregularForms (
    form TEXT NOT NULL,
    wordId TEXT NOT NULL,
    PRIMARY KEY (form, wordId)
  ) WITHOUT ROWID;

  CREATE TABLE bookWords (
    bookId TEXT NOT NULL,
    position INTEGER NOT NULL,
    unitIndex INTEGER NOT NULL,
    wordId TEXT NOT NULL,
    isCovered INTEGER NOT NULL,
    PRIMARY KEY (bookId, position)
  ) WITHOUT ROWID;
  CREATE INDEX bookWordsByWord ON bookWords (wordId);
  ${createCoverageTrigger('wordProgress', 'Insert')}
  ${createCoverageTrigger('wordProgress', 'Update')}
  ${createCoverageTrigger('knownWords', 'Insert')}
  ${createCoverageTrigger('knownWords', 'Update')}`;

/** Entry N takes a database from `user_version` N to N + 1. Never edit a released entry. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
