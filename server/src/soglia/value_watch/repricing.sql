-- Reprices one batch of locked homes, and returns a row for each new valuation.
WITH priced AS (
    SELECT
        homes.id AS home_id,
        homes.owner_id,
        homes.address,
        zones.name AS zone_name,
        zones.median_eur_m2 AS zone_eur_m2,
        zones.semester,
        latest.id AS latest_id,
        latest.area_m2,
        latest.factors,
        latest.factor_product,
        latest.source,
        latest.model_version,
        latest.appraisal_id,
        zones.median_eur_m2 <> latest.zone_eur_m2 AS has_new_price,
        round(latest.area_m2 * zones.median_eur_m2 * latest.factor_product) AS value,
        round(latest.low * zones.median_eur_m2 / (latest.zone_eur_m2 * :range_step))
            * :range_step AS low,
        round(latest.high * zones.median_eur_m2 / (latest.zone_eur_m2 * :range_step))
            * :range_step AS high,
        round(latest.asking_price * zones.median_eur_m2 / (latest.zone_eur_m2 * :range_step))
            * :range_step AS asking_price,
        round(latest.asking_price_low * zones.median_eur_m2 / (latest.zone_eur_m2 * :range_step))
            * :range_step AS asking_price_low,
        round(latest.asking_price_high * zones.median_eur_m2 / (latest.zone_eur_m2 * :range_step))
            * :range_step AS asking_price_high
    FROM homes
    JOIN zones ON zones.id = homes.zone_id
    CROSS JOIN LATERAL (
        SELECT * FROM valuations
        WHERE home_id = homes.id AND NOT is_outdated
        ORDER BY sequence_number DESC
        LIMIT 1
    ) AS latest
    WHERE homes.id = ANY(:home_ids)
        -- Without this redundant range, the planner scans every home for each batch.
        AND homes.id BETWEEN :first_home_id AND :last_home_id
        AND zones.median_eur_m2 IS NOT NULL
),

-- A semester that repeats the price confirms the latest valuation and adds no row.
confirmed_valuations AS (
    UPDATE valuations SET semester = priced.semester
    FROM priced
    WHERE valuations.id = priced.latest_id
        AND NOT priced.has_new_price
        AND valuations.semester <> priced.semester
),

changed AS (
    SELECT
        priced.*,
        -- A shared prefix puts the batch's ids on adjacent pages of the primary key indexes.
        CAST(overlay(CAST(gen_random_uuid() AS text) PLACING :id_prefix FROM 1) AS uuid) AS new_id,
        baseline.value AS baseline_value,
        baseline.zone_eur_m2 AS baseline_zone_eur_m2,
        baseline.semester AS baseline_semester,
        abs(priced.value - baseline.value) >= baseline.value * :alert_threshold AS raises_alert
    FROM priced
    CROSS JOIN LATERAL (
        SELECT value, zone_eur_m2, semester FROM valuations
        WHERE home_id = priced.home_id AND is_alert_baseline
        ORDER BY sequence_number DESC
        LIMIT 1
    ) AS baseline
    WHERE priced.has_new_price
),

new_valuations AS (
    INSERT INTO valuations (
        id, home_id, value, low, high, factors, factor_product, source, date,
        area_m2, zone_eur_m2, semester, model_version, is_outdated, is_alert_baseline,
        appraisal_id, asking_price, asking_price_low, asking_price_high
    )
    SELECT
        new_id, home_id, value, low, high, factors, factor_product, source, :current_date,
        area_m2, zone_eur_m2, semester, model_version, false, raises_alert,
        appraisal_id, asking_price, asking_price_low, asking_price_high
    FROM changed
),

-- The payload's keys are the fields of ValueAlertPayload.
new_alerts AS (
    INSERT INTO alerts (id, user_id, home_id, kind, read, created_at, payload)
    SELECT
        new_id, owner_id, home_id, 'value', false, :current_time,
        jsonb_build_object(
            'home_id', home_id,
            'address', address,
            'zone_name', zone_name,
            'previous_value', baseline_value,
            'previous_zone_eur_m2', baseline_zone_eur_m2,
            'previous_semester', baseline_semester,
            'value', value,
            'zone_eur_m2', zone_eur_m2,
            'semester', semester
        )
    FROM changed
    WHERE raises_alert
)

SELECT owner_id, raises_alert FROM changed
