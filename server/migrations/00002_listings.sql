-- +goose Up
CREATE TYPE listing_status AS ENUM ('draft', 'active', 'paused', 'expired', 'removed');
CREATE TYPE property_type AS ENUM ('flat', 'house', 'villa', 'pg', 'shared_room');
CREATE TYPE furnishing AS ENUM ('unfurnished', 'semi', 'full');
CREATE TYPE facing AS ENUM ('N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW');
CREATE TYPE parking AS ENUM ('none', 'two_wheeler', 'car');
CREATE TYPE occupant_gender AS ENUM ('women', 'men', 'any');

-- A photo with a null owner_id is never served or attached, and the clean-up job deletes its files and its row.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    -- The upload, or the latest time that a listing gained or lost the photo.
    last_used_at timestamptz NOT NULL
);
CREATE INDEX photos_owner ON photos (owner_id);

CREATE TABLE listings (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status listing_status NOT NULL DEFAULT 'draft',
    version integer NOT NULL DEFAULT 1,
    type property_type,
    bedrooms integer,
    is_room_kitchen boolean NOT NULL DEFAULT false,
    furnishing furnishing,
    facing facing,
    parking parking,
    description text NOT NULL DEFAULT '',
    occupant_gender occupant_gender,
    sharing_count integer,
    meals_included boolean,
    area_square_feet integer,
    bathroom_count integer,
    building_name text,
    bachelors_allowed boolean,
    pets_allowed boolean,
    lat double precision,
    lng double precision,
    geohash text,
    locality_id text,
    locality_name text,
    city text,
    rent integer,
    deposit integer,
    maintenance integer NOT NULL DEFAULT 0,
    available_from date,
    photo_ids uuid[] NOT NULL DEFAULT '{}',
    contact_phone text,
    show_phone boolean NOT NULL DEFAULT true,
    published_at timestamptz,
    expires_at timestamptz,
    paused_remaining_seconds double precision,
    updated_at timestamptz NOT NULL,
    CONSTRAINT listings_lifecycle CHECK (
        (expires_at IS NOT NULL) = (status IN ('active', 'expired'))
        AND (paused_remaining_seconds IS NOT NULL) = (status = 'paused')
        AND (status = 'removed' OR (published_at IS NULL) = (status = 'draft'))
    ),
    -- A removed listing keeps these, for favourites and threads.
    CONSTRAINT listings_summary CHECK (published_at IS NULL OR (
        num_nulls(type, furnishing, parking, available_from, locality_id, locality_name, city) = 0
        AND CASE WHEN type IN ('pg', 'shared_room') THEN bedrooms IS NULL ELSE bedrooms BETWEEN 1 AND 10 END
        AND rent BETWEEN 500 AND 1000000
        AND deposit BETWEEN 0 AND 12::bigint * rent
        AND lat BETWEEN 6 AND 37
        AND lng BETWEEN 68 AND 98
    ) IS TRUE),
    CONSTRAINT listings_details CHECK (status IN ('draft', 'removed') OR (
        cardinality(photo_ids) BETWEEN 1 AND 10
        AND contact_phone ~ '^\+91[6-9][0-9]{9}$'
    ) IS TRUE)
);
CREATE INDEX listings_owner ON listings (owner_id, status, updated_at, id);
CREATE INDEX listings_expiry ON listings (expires_at) WHERE status = 'active';

-- The alert outbox: written in the transaction that makes a listing active.
CREATE TABLE listing_activations (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    activated_at timestamptz NOT NULL
);
CREATE INDEX listing_activations_listing ON listing_activations (listing_id);
