-- Run once on a restored database, before any server process starts.

-- Phones remember changes that the backup lacks. New changes are numbered past those,
-- or the phones would take them for seen.
update record_heads set seq = seq + 1000000;

insert into threads (id, last_change_id)
select id, 1000000 from doctor_links where status <> 'ended'
on conflict (id) do update set last_change_id = threads.last_change_id + 1000000;

-- A device that was signed out after the backup must not come back. Everyone signs in again,
-- and phones keep their records, unsent changes and reminders.
update sessions set locked = true;

-- Codes that were used or revoked after the backup must not work again.
delete from challenges;
delete from invite_codes where used_by is null;
