// Synced tables hold each record as JSON, with generated columns for filtering and sorting. They
// have no foreign keys, because records arrive in change order.
const INITIAL_SCHEMA = `
  CREATE TABLE organization (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE member (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE client (id TEXT PRIMARY KEY, record TEXT NOT NULL);

  CREATE TABLE barge (
    id TEXT PRIMARY KEY,
    particulars TEXT AS (json_remove(record, '$.displacementTable')) STORED,
    table_row_count INTEGER AS (json_array_length(record, '$.displacementTable.rows')) STORED,
    record TEXT NOT NULL
  );

  CREATE TABLE survey (
    id TEXT PRIMARY KEY,
    status TEXT AS (record ->> 'status') STORED,
    type TEXT AS (record ->> 'type') STORED,
    load_condition TEXT AS (record ->> 'loadCondition') STORED,
    survey_date TEXT AS (record ->> 'surveyDate') STORED,
    survey_number TEXT AS (record ->> 'surveyNumber') STORED,
    updated_at TEXT AS (record ->> 'updatedAt') STORED,
    surveyor_id TEXT AS (record ->> 'surveyorId') STORED,
    client_id TEXT AS (record ->> 'clientId') STORED,
    client_name TEXT AS (record ->> 'clientName') STORED,
    barge_id TEXT AS (record ->> 'bargeId') STORED,
    barge_name TEXT AS (record ->> 'bargeName') STORED,
    linked_survey_id TEXT AS (record ->> 'linkedSurveyId') STORED,
    record TEXT NOT NULL
  );
  -- The columns after updated_at let a search or a second filter skip a survey without reading it.
  CREATE INDEX survey_by_date
    ON survey (survey_date, updated_at, barge_name, client_name, survey_number);
  CREATE INDEX survey_by_status ON survey (status, survey_date, updated_at);
  CREATE INDEX survey_by_client ON survey (client_id, survey_date, updated_at, status);
  CREATE INDEX survey_by_barge ON survey (barge_id, survey_date, updated_at);
  CREATE INDEX survey_by_link ON survey (linked_survey_id) WHERE linked_survey_id IS NOT NULL;

  CREATE TABLE notification (
    id TEXT PRIMARY KEY,
    is_read INTEGER AS (record ->> 'read') STORED,
    created_at TEXT AS (record ->> 'at') STORED,
    record TEXT NOT NULL
  );
  CREATE INDEX notification_by_time ON notification (created_at);
  CREATE INDEX notification_unread ON notification (created_at) WHERE is_read = 0;

  CREATE TABLE outbox_item (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    referenced_ids TEXT NOT NULL,
    version INTEGER,
    created_at TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    payload TEXT NOT NULL
  );
  CREATE INDEX outbox_item_by_record ON outbox_item (record_id);

  -- One row for each record with queued changes. A null record means that the server has none.
  CREATE TABLE server_copy (
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    record TEXT,
    PRIMARY KEY (entity, record_id)
  );

  CREATE TABLE conflict_copy (id TEXT PRIMARY KEY, record TEXT NOT NULL);

  -- Own surveys from before a reset that the server may lack, held until the full pull ends.
  CREATE TABLE held_survey (record TEXT NOT NULL);

  -- The last activity report of each grouping, for use offline.
  CREATE TABLE activity_report (group_by TEXT PRIMARY KEY, record TEXT NOT NULL);

  CREATE TABLE photo_file (sha256 TEXT PRIMARY KEY);

  CREATE TABLE pull_state (cursor TEXT, completed_at TEXT);
  INSERT INTO pull_state VALUES (NULL, NULL);
`;

/** Migration n sets `PRAGMA user_version` to n, counted from 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
