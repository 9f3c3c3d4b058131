CREATE EXTENSION IF NOT EXISTS cube;

-- A point on the unit sphere. The chord between two points grows with their great-circle distance,
-- so a nearest-neighbour index scan returns the exact order.
CREATE FUNCTION to_unit_vector(lat float8, lng float8) RETURNS cube
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE FUNCTION convert_chord_to_metres(chord float8) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN 2 * 6371009 * asin(CASE WHEN chord > 2 THEN 1 ELSE chord / 2 END);

CREATE TABLE stations (
    id uuid PRIMARY KEY,
    cnpj text COLLATE "C" NOT NULL CONSTRAINT stations_by_cnpj UNIQUE,
    name text NOT NULL,
    address text,
    highway text,
    highway_km integer,
    city text NOT NULL,
    uf text NOT NULL,
    lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
    position cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
    -- Starts with the city, so it is also the alphabetical sort key.
    search_text text COLLATE "C" NOT NULL,
    cashback_cents_per_litre bigint NOT NULL DEFAULT 0
        CHECK (cashback_cents_per_litre BETWEEN 0 AND 10),
    diesel_s10_cents bigint CHECK (diesel_s10_cents >= 100),
    diesel_s10_updated_at timestamptz,
    diesel_s500_cents bigint CHECK (diesel_s500_cents >= 100),
    diesel_s500_updated_at timestamptz,
    api_key_hash bytea,
    api_key_created_at timestamptz,
    is_enabled boolean NOT NULL DEFAULT true,
    active boolean NOT NULL GENERATED ALWAYS AS (
        is_enabled AND api_key_hash IS NOT NULL
        AND diesel_s10_cents IS NOT NULL AND diesel_s500_cents IS NOT NULL
    ) STORED,
    created_at timestamptz NOT NULL,
    CHECK ((diesel_s10_cents IS NULL) = (diesel_s10_updated_at IS NULL)),
    CHECK ((diesel_s500_cents IS NULL) = (diesel_s500_updated_at IS NULL))
);
CREATE UNIQUE INDEX stations_by_api_key ON stations (api_key_hash) WHERE api_key_hash IS NOT NULL;
CREATE INDEX stations_by_position ON stations USING gist (position) WHERE active;
-- Imported stations start inactive, so an import does not write this index.
CREATE INDEX stations_by_trigram ON stations USING gin (search_text gin_trgm_ops) WHERE active;
CREATE INDEX stations_by_search_text ON stations (search_text, id);

-- Separate from stations, so that a poll rewrites no search index.
CREATE TABLE station_polls (
    station_id uuid PRIMARY KEY REFERENCES stations,
    last_polled_at timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE station_price_changes (
    id uuid NOT NULL,
    station_id uuid NOT NULL REFERENCES stations,
    diesel_s10_cents bigint,
    diesel_s500_cents bigint,
    cashback_cents_per_litre bigint NOT NULL,
    -- NULL when the station's own system made the change.
    staff_id uuid REFERENCES staff_members,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (station_id, created_at, id)
);

-- A removed pump keeps its row, so that its printed code is never issued again.
CREATE TABLE pumps (
    code text COLLATE "C" PRIMARY KEY,
    station_id uuid NOT NULL REFERENCES stations,
    number integer NOT NULL CHECK (number > 0),
    is_removed boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX pumps_by_number ON pumps (station_id, number) WHERE NOT is_removed;

CREATE TABLE station_payouts (
    id uuid NOT NULL,
    station_id uuid NOT NULL REFERENCES stations,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    reference text NOT NULL,
    staff_id uuid NOT NULL REFERENCES staff_members,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (station_id, created_at, id),
    CONSTRAINT station_payouts_by_reference UNIQUE (station_id, reference)
);
CREATE TRIGGER station_payouts_are_append_only BEFORE UPDATE OR DELETE OR TRUNCATE
    ON station_payouts EXECUTE FUNCTION refuse_change();

CREATE TABLE atms (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    address text,
    highway text,
    highway_km integer,
    city text NOT NULL,
    uf text NOT NULL,
    lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
    position cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
    search_text text COLLATE "C" NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT atms_by_name_and_position UNIQUE (name, lat, lng)
);
CREATE INDEX atms_by_position ON atms USING gist (position);
CREATE INDEX atms_by_trigram ON atms USING gin (search_text gin_trgm_ops);
CREATE INDEX atms_by_search_text ON atms (search_text, id);
