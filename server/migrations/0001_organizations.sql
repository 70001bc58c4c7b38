-- Up Migration

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  address text,
  send_back_mode text NOT NULL DEFAULT 'return' CHECK (send_back_mode IN ('return', 'reject')),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The counter that every write increments and stamps on the synced rows that it changes.
  change_sequence bigint NOT NULL DEFAULT 1,
  -- The stamp of this row's own synced fields.
  fields_sequence bigint NOT NULL DEFAULT 1,
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

-- A deleted client or barge stays as its own tombstone, so a late write cannot restore it.
CREATE TABLE clients (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL CHECK (name <> ''),
  is_deleted boolean NOT NULL DEFAULT false,
  change_sequence bigint NOT NULL,
  -- The target of composite foreign keys, which rule out links between organizations.
  UNIQUE (id, org_id)
);
CREATE INDEX ON clients (org_id, change_sequence);

CREATE TABLE barges (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL CHECK (name <> ''),
  length numeric NOT NULL CHECK (length >= 0),
  breadth numeric NOT NULL CHECK (breadth >= 0),
  depth numeric NOT NULL CHECK (depth >= 0),
  displacement_table json,
  is_deleted boolean NOT NULL DEFAULT false,
  change_sequence bigint NOT NULL,
  UNIQUE (id, org_id)
);
CREATE INDEX ON barges (org_id, change_sequence);

-- Uncompressed, so that pg_column_size gives sync the JSON size without reading the value.
ALTER TABLE barges ALTER displacement_table SET STORAGE EXTERNAL;
