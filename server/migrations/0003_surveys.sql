-- Up Migration

-- `document` is the whole aggregate as the API returns it, or null in a deleted draft's tombstone.
-- The other columns repeat the fields that constraints, visibility and reports need.
CREATE TABLE surveys (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  surveyor_id uuid NOT NULL,
  client_id uuid,
  barge_id uuid,
  linked_survey_id uuid,
  type text NOT NULL CHECK (type IN ('loading', 'discharge')),
  load_condition text NOT NULL CHECK (load_condition IN ('loaded', 'light')),
  status text NOT NULL
    CHECK (status IN ('draft', 'submitted', 'forwarded', 'approved', 'returned', 'rejected')),
  was_forwarded boolean NOT NULL,
  survey_date date NOT NULL,
  survey_number text,
  cargo_tonnes numeric CHECK (cargo_tonnes >= 0),
  document json,
  change_sequence bigint NOT NULL,
  UNIQUE (id, org_id),
  FOREIGN KEY (surveyor_id, org_id) REFERENCES members (id, org_id),
  FOREIGN KEY (client_id, org_id) REFERENCES clients (id, org_id),
  FOREIGN KEY (barge_id, org_id) REFERENCES barges (id, org_id),
  FOREIGN KEY (linked_survey_id, org_id) REFERENCES surveys (id, org_id),
  CHECK ((status = 'draft') = (survey_number IS NULL)),
  CHECK (status = 'draft' OR document IS NOT NULL),
  CHECK (status IN ('draft', 'returned') OR (client_id IS NOT NULL AND barge_id IS NOT NULL)),
  CHECK (load_condition = 'loaded' OR cargo_tonnes IS NULL)
);
CREATE INDEX ON surveys (org_id, change_sequence);
CREATE INDEX ON surveys (org_id, survey_date);
CREATE INDEX ON surveys (client_id, change_sequence);
CREATE INDEX ON surveys (surveyor_id);
CREATE INDEX ON surveys (barge_id);
CREATE INDEX ON surveys (linked_survey_id) WHERE linked_survey_id IS NOT NULL;
CREATE UNIQUE INDEX ON surveys (survey_number, org_id) WHERE survey_number IS NOT NULL;

-- Uncompressed, so that pg_column_size gives sync the JSON size without reading the value.
ALTER TABLE surveys ALTER document SET STORAGE EXTERNAL;

CREATE TABLE survey_counters (
  org_id uuid NOT NULL REFERENCES organizations,
  year integer NOT NULL,
  last_number integer NOT NULL CHECK (last_number > 0),
  PRIMARY KEY (org_id, year)
);

-- The idempotency keys of applied commands (sync rule 5).
CREATE TABLE outbox_items (
  member_id uuid NOT NULL REFERENCES members,
  id uuid NOT NULL,
  survey_id uuid NOT NULL REFERENCES surveys,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX ON outbox_items (survey_id);

CREATE TABLE photo_files (
  survey_id uuid NOT NULL REFERENCES surveys,
  id uuid NOT NULL,
  sha256 text NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (survey_id, id)
);
CREATE INDEX ON photo_files (id);

-- JPEG data does not compress.
ALTER TABLE photo_files ALTER content SET STORAGE EXTERNAL;

CREATE TABLE verification_tokens (
  token_hash text PRIMARY KEY,
  survey_id uuid NOT NULL UNIQUE REFERENCES surveys
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  survey_id uuid NOT NULL REFERENCES surveys,
  event text NOT NULL
    CHECK (event IN ('submitted', 'forwarded', 'approved', 'returned', 'rejected')),
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  change_sequence bigint NOT NULL
);
CREATE INDEX ON notifications (member_id, change_sequence);
CREATE INDEX ON notifications (survey_id);
