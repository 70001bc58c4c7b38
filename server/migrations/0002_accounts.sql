-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text NOT NULL CHECK (name <> ''),
  password_hash text NOT NULL
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  email text NOT NULL CHECK (email = lower(email)),
  name text NOT NULL DEFAULT '',
  role text NOT NULL CHECK (role IN ('surveyor', 'broker', 'client', 'admin')),
  client_id uuid,
  status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'active', 'removed')),
  push_token text,
  email_notifications boolean NOT NULL DEFAULT true,
  -- Incremented when role or client_id changes, which invalidates the member's sync cursors.
  access_version integer NOT NULL DEFAULT 1,
  last_used_at timestamptz,
  change_sequence bigint NOT NULL,
  UNIQUE (id, org_id),
  FOREIGN KEY (client_id, org_id) REFERENCES clients (id, org_id),
  CHECK ((role = 'client') = (client_id IS NOT NULL)),
  CHECK (status = 'removed' OR (status = 'active') = (user_id IS NOT NULL))
);
CREATE INDEX ON members (org_id, change_sequence);
CREATE INDEX ON members (user_id);
CREATE INDEX ON members (client_id);

-- One address may hold several roles in an organization, but each of them only once.
CREATE UNIQUE INDEX members_one_per_role ON members (org_id, email, role, client_id)
  NULLS NOT DISTINCT WHERE status <> 'removed';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  refresh_token_hash text NOT NULL UNIQUE,
  -- The token that this session's device registered, which its revocation clears from the member.
  push_token text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (member_id);

CREATE TABLE invitations (
  member_id uuid NOT NULL REFERENCES members,
  id uuid NOT NULL,
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, id)
);

CREATE TABLE password_resets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
