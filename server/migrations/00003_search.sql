-- +goose Up
-- The map query reads one of the next three without visiting the table, so each holds every column
-- that a filter tests. They are keys because a scan can test only keys inside the index.

-- For searches with many matches: the scan stops at the 201st.
CREATE INDEX listings_recency ON listings (
    published_at, id, lat, lng, type, rent, furnishing, parking, available_from, bedrooms, facing,
    is_room_kitchen, bachelors_allowed, pets_allowed, meals_included, occupant_gender, sharing_count,
    area_square_feet, bathroom_count
) WHERE status = 'active';

-- For small areas.
CREATE INDEX listings_location ON listings (
    lat, lng, type, rent, furnishing, parking, available_from, bedrooms, facing,
    is_room_kitchen, bachelors_allowed, pets_allowed, meals_included, occupant_gender, sharing_count,
    area_square_feet, bathroom_count, published_at, id
) WHERE status = 'active';

-- For searches with few matches that name a type or a bedroom count.
CREATE INDEX listings_type_location ON listings (
    type, bedrooms, lat, lng, facing, rent, furnishing, parking, available_from,
    is_room_kitchen, bachelors_allowed, pets_allowed, meals_included, occupant_gender, sharing_count,
    area_square_feet, bathroom_count, published_at, id
) WHERE status = 'active';

-- These columns depend on each other, and the predicate tests some of them twice. Estimating each
-- test alone undercounts the matches, and the planner then sorts thousands of them.
CREATE STATISTICS listings_filter_combinations (mcv) ON type, bedrooms, furnishing, occupant_gender FROM listings;

-- A scan visits the table for each page that has changed since the last vacuum, and the default
-- threshold of 20% of the rows would leave nearly every page so.
ALTER TABLE listings SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE INDEX listings_locality_rents ON listings (
    locality_id, type, bedrooms, sharing_count, is_room_kitchen, rent, id
) WHERE status = 'active';

CREATE TABLE saved_searches (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    -- As the user chose them. Matching reads the criteria columns below.
    filters jsonb NOT NULL,
    alerts_on boolean NOT NULL,
    -- A listing that became active earlier causes no alert.
    alerts_since timestamptz NOT NULL,
    last_alerted_at timestamptz,
    created_at timestamptz NOT NULL,

    -- One column for each key of search.Criteria. Null filters nothing.
    south double precision NOT NULL,
    west double precision NOT NULL,
    north double precision NOT NULL,
    east double precision NOT NULL,
    min_rent integer,
    max_rent integer,
    types property_type[],
    furnishings furnishing[],
    facing facing,
    min_parking parking,
    max_parking parking,
    available_by date,
    needs_bachelors_allowed boolean NOT NULL,
    needs_pets_allowed boolean NOT NULL,
    includes_whole_homes boolean NOT NULL,
    bedroom_counts integer[],
    is_room_kitchen boolean,
    min_area_square_feet integer,
    min_bathroom_count integer,
    includes_shared_homes boolean NOT NULL,
    occupant_gender occupant_gender,
    sharing_counts integer[],
    needs_meals_included boolean NOT NULL
);
CREATE INDEX saved_searches_user ON saved_searches (user_id);
CREATE INDEX saved_searches_area ON saved_searches
    USING gist (box(point(west, south), point(east, north))) WHERE alerts_on;

-- Matches that have not been announced. due_at is the end of the search's 6-hour window.
CREATE TABLE pending_matches (
    saved_search_id uuid NOT NULL REFERENCES saved_searches ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    due_at timestamptz NOT NULL,
    PRIMARY KEY (saved_search_id, listing_id)
);
CREATE INDEX pending_matches_listing ON pending_matches (listing_id);
CREATE INDEX pending_matches_due ON pending_matches (due_at);
