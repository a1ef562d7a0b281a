const INITIAL_SCHEMA = `
CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  icon TEXT NOT NULL,
  is_built_in INTEGER NOT NULL,
  version INTEGER NOT NULL,
  header_title TEXT NOT NULL,
  header_subtitle TEXT NOT NULL,
  logo_path TEXT,
  footer_items TEXT NOT NULL,
  accent_color TEXT NOT NULL,
  title_field_id TEXT,
  number_prefix TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE sections (
  template_id TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  title TEXT NOT NULL,
  is_repeatable INTEGER NOT NULL,
  visibility_condition TEXT,
  PRIMARY KEY (template_id, id)
);

CREATE TABLE fields (
  template_id TEXT NOT NULL,
  id TEXT NOT NULL,
  section_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  type TEXT NOT NULL,
  label TEXT NOT NULL,
  is_required INTEGER NOT NULL,
  properties TEXT NOT NULL, -- JSON: the remaining properties, which depend on the type
  PRIMARY KEY (template_id, id),
  FOREIGN KEY (template_id, section_id) REFERENCES sections (template_id, id) ON DELETE CASCADE
);
CREATE INDEX fields_by_section ON fields (template_id, section_id);

CREATE TABLE forms (
  id TEXT PRIMARY KEY,
  template_id TEXT REFERENCES templates (id) ON DELETE SET NULL,
  template_version INTEGER NOT NULL,
  template_name TEXT NOT NULL,
  template_icon TEXT NOT NULL,
  title TEXT NOT NULL,
  search_text TEXT NOT NULL,
  is_title_custom INTEGER NOT NULL,
  sequence_number INTEGER,
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
  missing_required_count INTEGER NOT NULL CHECK (status = 'draft' OR missing_required_count = 0),
  flagged_count INTEGER NOT NULL,
  has_user_input INTEGER NOT NULL,
  is_imported INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  completed_at TEXT
);
CREATE INDEX forms_by_creation ON forms (created_at);
CREATE INDEX forms_by_status ON forms (status, created_at);
CREATE INDEX forms_by_template ON forms (template_id, created_at);

-- Separate from forms because SQLite rewrites a whole row on UPDATE, which each keystroke causes.
CREATE TABLE form_snapshots (
  form_id TEXT PRIMARY KEY REFERENCES forms (id) ON DELETE CASCADE,
  logo_path TEXT,
  template TEXT NOT NULL
);
CREATE INDEX form_snapshots_by_logo ON form_snapshots (logo_path);

CREATE TABLE form_rows (
  form_id TEXT NOT NULL REFERENCES forms (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  section_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (form_id, id)
);

CREATE TABLE field_values (
  form_id TEXT NOT NULL REFERENCES forms (id) ON DELETE CASCADE,
  field_id TEXT NOT NULL,
  row_id TEXT NOT NULL, -- empty outside a repeating section, because NULL is never a duplicate key
  value TEXT NOT NULL, -- JSON
  note TEXT,
  input_text TEXT,
  source TEXT NOT NULL,
  search_text TEXT, -- NULL unless the answer is visible text
  updated_at TEXT NOT NULL,
  PRIMARY KEY (form_id, field_id, row_id)
);

CREATE TABLE attachments (
  form_id TEXT NOT NULL REFERENCES forms (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  field_id TEXT NOT NULL,
  row_id TEXT,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  file_path TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  caption TEXT NOT NULL,
  is_changed_after_signing INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (form_id, id)
);
CREATE INDEX attachments_by_file ON attachments (file_path);

CREATE TABLE pdf_documents (
  form_id TEXT PRIMARY KEY REFERENCES forms (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  file_path TEXT NOT NULL,
  page_size TEXT NOT NULL,
  author_name TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  source_updated_at TEXT NOT NULL
);
CREATE INDEX pdf_documents_by_file ON pdf_documents (file_path);

CREATE TABLE form_counters (
  prefix TEXT PRIMARY KEY,
  last_number INTEGER NOT NULL
);

-- The versions from backups that were restored as copies, so that each is added only once.
CREATE TABLE restored_copies (
  source_id TEXT NOT NULL,
  source_updated_at TEXT NOT NULL,
  copy_id TEXT NOT NULL,
  PRIMARY KEY (source_id, source_updated_at)
);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  is_active INTEGER NOT NULL,
  period_type TEXT,
  expires_at TEXT,
  is_expiry_estimated INTEGER NOT NULL,
  will_renew INTEGER NOT NULL,
  last_checked_at TEXT NOT NULL
);

CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL -- JSON
);

CREATE TABLE diagnostic_events (
  id INTEGER PRIMARY KEY,
  occurred_at TEXT NOT NULL,
  operation TEXT NOT NULL,
  description TEXT NOT NULL
);
`;

/** `MIGRATIONS[n]` upgrades `PRAGMA user_version` from n to n + 1. Never edit a released entry. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
