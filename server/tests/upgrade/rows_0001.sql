-- Rows as schema 0001 stored them. `md5(name)::uuid` gives each one a readable, stable id.

INSERT INTO users (id, email, display_name, language, role, passport_status, coin_balance, created_at)
VALUES
  (md5('seller')::uuid, 'giulia@example.com', 'Giulia', 'it', 'user', 'none', 5, now()),
  (md5('buyer')::uuid, 'marco@example.com', 'Marco', 'en', 'user', 'verified', 0, now());

INSERT INTO devices (id, user_id, created_at, last_seen_at)
SELECT id, id, now(), now() FROM users;

INSERT INTO coin_transactions (id, user_id, delta, reason, balance_after, created_at)
VALUES (gen_random_uuid(), md5('seller')::uuid, 5, 'welcome', 5, now());

INSERT INTO homes (
  id, owner_id, address, lat, lng, zone_id, area_m2, rooms, energy_class,
  energy_performance_index, purchase_price_eur, purchase_date, created_at
)
SELECT md5(name)::uuid, md5('seller')::uuid, 'Via del Pigneto 83', 41.88898, 12.52602, :zone_id,
  80, 3, 'D', 120, 210000, '2019-05-31', now()
FROM unnest(ARRAY['listed home', 'sold home', 'relisted home']) AS name;

INSERT INTO valuations (
  id, home_id, value, low, high, factors, factor_product, source, date, area_m2, zone_eur_m2,
  semester, model_version, is_outdated, is_alert_baseline
)
SELECT gen_random_uuid(), id, 336000, 300000, 370000, '[{"name": "floor", "delta_pct": 5}]', 1.05,
  'quick', '2026-02-01', 80, 4000, '2026-1', '1', false, true
FROM homes;

INSERT INTO mortgages (home_id, principal, annual_rate_pct, term_months, start_date)
VALUES (md5('sold home')::uuid, 200000, 3, 300, '2019-05-31');

INSERT INTO bills (
  id, home_id, category, amount, is_credit_note, period_start, period_end, method, created_at
)
VALUES (
  gen_random_uuid(), md5('sold home')::uuid, 'gas', 87.45, false, '2026-01-15', '2026-03-14',
  'manual', now()
);

INSERT INTO entries (id, home_id, category, amount, date, recurrence, created_at)
VALUES (gen_random_uuid(), md5('sold home')::uuid, 'rent', 950, '2025-01-31', 'monthly', now());

INSERT INTO vault_keys (user_id, public_key, wrapped_keys)
VALUES (md5('seller')::uuid, 'cHVibGlj', 'd3JhcHBlZA==');

INSERT INTO documents (
  id, home_id, type, title, mime_type, size_bytes, wrapped_key, is_uploaded, created_at
)
VALUES (
  gen_random_uuid(), md5('sold home')::uuid, 'deed', 'Rogito', 'application/pdf', 2048,
  'ZmlsZSBrZXk=', true, now()
);

INSERT INTO listings (
  id, seller_id, home_id, status, price_eur, shows_exact_location, is_energy_exempt, address, lat,
  lng, x_meters, y_meters, zone_id, area_m2, energy_class, energy_performance_index, created_at,
  published_at, sold_at, sold_price_eur, view_count, save_count, contact_count, photo_ids, text
)
SELECT md5(name)::uuid, md5('seller')::uuid, md5(home_name)::uuid, status, 300000, false, false,
  'Via del Pigneto', 41.889, 12.526, 1036700, 4658000, :zone_id, 80, 'D', 120,
  created_at::timestamptz, created_at::timestamptz, sold_at::timestamptz, sold_price_eur, 0, 0, 0,
  '{}', 'Trilocale luminoso.'
FROM (
  VALUES
    ('active listing', 'listed home', 'active', '2026-02-01', NULL, NULL),
    ('sold listing', 'sold home', 'sold', '2026-02-02', '2026-06-30T22:30Z', 285000),
    ('earlier listing', 'relisted home', 'sold', '2026-02-03', '2026-03-01T10:00Z', 290000),
    ('later listing', 'relisted home', 'paused', '2026-04-01', NULL, NULL)
) AS listing_rows (name, home_name, status, created_at, sold_at, sold_price_eur);

INSERT INTO listing_prices (listing_id, price_eur, published_at)
SELECT id, price_eur, published_at FROM listings;

INSERT INTO favourites (user_id, listing_id, note, created_at)
VALUES (md5('buyer')::uuid, md5('active listing')::uuid, 'Near the metro', now());

INSERT INTO chat_threads (id, listing_id, buyer_id, seller_id, last_sequence_number, created_at)
VALUES (
  md5('thread')::uuid, md5('active listing')::uuid, md5('buyer')::uuid, md5('seller')::uuid, 1,
  now()
);

INSERT INTO chat_participants (
  thread_id, user_id, read_sequence_number, emailed_sequence_number, unread_count, last_activity_at
)
SELECT md5('thread')::uuid, id, 1, 1, 0, now() FROM users;

INSERT INTO chat_messages (id, thread_id, sequence_number, sender_id, kind, body, sent_at)
VALUES (
  gen_random_uuid(), md5('thread')::uuid, 1, md5('buyer')::uuid, 'text', 'È disponibile?', now()
)
