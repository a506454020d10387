INSERT INTO organizations (id, name, company_code, time_zone, phone_region, first_day_of_week, created_at)
VALUES (gen_random_uuid(), 'Example Logistics', 'example', 'Asia/Seoul', 'KR', 1, now());

INSERT INTO members (id, org_id, login_id, password_hash, must_change_password, name, title, mail_address, phones,
                     formatted_phones, role, status, created_at)
SELECT gen_random_uuid(), id, 'mina', '', false, '김민아', '', 'mina@example.com', '{}', '{}', 'admin', 'active', now()
FROM organizations;

INSERT INTO events (id, org_id, creator_id, layer, owner_ref, title, location, description, all_day, start_at, end_at,
                    time_zone, excluded_dates, last_end_at, created_at)
SELECT gen_random_uuid(), org_id, id, 'personal', id, 'Stocktake', '', '', false, now(), now(), 'Asia/Seoul', '{}',
       now(), now()
FROM members;

INSERT INTO folder_entries (id, org_id, scope, root_id, parent_id, ancestor_ids, is_folder, name, sort_name, creator_id,
                            version, size, updated_by_id, updated_at, created_at)
SELECT gen_random_uuid(), org_id, 'personal', id, id, '{}', true, 'Plans', 'plans', id, 0, 0, id, now(), now()
FROM members;
