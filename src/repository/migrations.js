/**
 * Entry N holds the statements that take `user_version` from N to N + 1. A released entry is
 * never edited.
 */
export const MIGRATIONS = [
  [
    `CREATE TABLE aircraft (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      type TEXT NOT NULL,
      notes TEXT NOT NULL,
      archived INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      target_duration_sec INTEGER,
      starting_flight_count INTEGER NOT NULL,
      starting_duration_sec INTEGER NOT NULL,
      search_text TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE batteries (
      id TEXT PRIMARY KEY,
      label TEXT NOT NULL,
      cells INTEGER NOT NULL,
      capacity_mah INTEGER NOT NULL,
      chemistry TEXT NOT NULL,
      purchase_date TEXT,
      cycle_offset INTEGER NOT NULL,
      notes TEXT NOT NULL,
      archived INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE flights (
      row_id INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      aircraft_id TEXT NOT NULL REFERENCES aircraft (id),
      battery_id TEXT REFERENCES batteries (id),
      second_battery_id TEXT REFERENCES batteries (id),
      started_at TEXT NOT NULL,
      started_at_ms INTEGER NOT NULL,
      local_date TEXT NOT NULL,
      duration_sec INTEGER NOT NULL,
      site TEXT NOT NULL,
      conditions TEXT NOT NULL,
      notes TEXT NOT NULL,
      search_text TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,

    // The trailing columns make these covering indexes for counts, totals and date filters.
    'CREATE INDEX flights_by_start ON flights (started_at_ms, local_date, duration_sec)',
    `CREATE INDEX flights_by_aircraft_start ON flights
      (aircraft_id, started_at_ms, local_date, duration_sec, battery_id, second_battery_id)`,
    `CREATE INDEX flights_by_battery_start
      ON flights (battery_id, started_at_ms, local_date, duration_sec)
      WHERE battery_id IS NOT NULL`,
    `CREATE INDEX flights_by_second_battery_start
      ON flights (second_battery_id, started_at_ms, local_date, duration_sec)
      WHERE second_battery_id IS NOT NULL`,
    'CREATE INDEX flights_by_duration ON flights (duration_sec)',
    'CREATE INDEX flights_by_aircraft_duration ON flights (aircraft_id, duration_sec)',
    `CREATE INDEX flights_by_battery_duration ON flights (battery_id, duration_sec)
      WHERE battery_id IS NOT NULL`,
    `CREATE INDEX flights_by_second_battery_duration ON flights (second_battery_id, duration_sec)
      WHERE second_battery_id IS NOT NULL`,
    `CREATE INDEX flights_by_site ON flights (site, started_at_ms) WHERE site <> ''`,
    `CREATE INDEX flights_by_conditions ON flights (conditions, started_at_ms)
      WHERE conditions <> ''`,

    `CREATE TABLE tasks (
      id TEXT PRIMARY KEY,
      aircraft_id TEXT NOT NULL REFERENCES aircraft (id) ON DELETE CASCADE,
      title TEXT NOT NULL,
      "trigger" TEXT NOT NULL,
      due_date TEXT,
      due_flight_count INTEGER,
      recur_every_days INTEGER,
      recur_every_flights INTEGER,
      remind INTEGER NOT NULL,
      status TEXT NOT NULL,
      start_date TEXT,
      start_flight_count INTEGER
    ) STRICT`,
    'CREATE INDEX tasks_by_status ON tasks (status)',

    `CREATE TABLE repairs (
      id TEXT PRIMARY KEY,
      aircraft_id TEXT NOT NULL REFERENCES aircraft (id) ON DELETE CASCADE,
      task_id TEXT REFERENCES tasks (id) ON DELETE SET NULL,
      title TEXT NOT NULL,
      date TEXT NOT NULL,
      notes TEXT NOT NULL,
      cost_cents INTEGER
    ) STRICT`,
    'CREATE INDEX repairs_by_task ON repairs (task_id)',

    `CREATE TABLE photos (
      id TEXT PRIMARY KEY,
      path TEXT NOT NULL UNIQUE,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      flight_id TEXT REFERENCES flights (id) ON DELETE CASCADE,
      aircraft_id TEXT REFERENCES aircraft (id) ON DELETE CASCADE,
      sort_index INTEGER NOT NULL,
      CHECK ((flight_id IS NULL) <> (aircraft_id IS NULL))
    ) STRICT`,
    'CREATE INDEX photos_by_flight ON photos (flight_id, sort_index)',
    'CREATE INDEX photos_by_aircraft ON photos (aircraft_id, sort_index)',

    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      premium INTEGER NOT NULL DEFAULT 0,
      purchase_token_hash TEXT,
      currency_code TEXT
    ) STRICT`,
    'INSERT INTO settings (id) VALUES (1)',

    `CREATE TABLE timer (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      running INTEGER NOT NULL DEFAULT 0,
      stopped INTEGER NOT NULL DEFAULT 0,
      started_at TEXT,
      accumulated_sec INTEGER NOT NULL DEFAULT 0,
      remainder_ms INTEGER NOT NULL DEFAULT 0,
      first_started_at TEXT,
      aircraft_id TEXT REFERENCES aircraft (id) ON DELETE SET NULL,
      battery_id TEXT REFERENCES batteries (id) ON DELETE SET NULL,
      second_battery_id TEXT REFERENCES batteries (id) ON DELETE SET NULL
    ) STRICT`,
    'INSERT INTO timer (id) VALUES (1)',
  ],
]
