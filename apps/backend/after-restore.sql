-- Run once on a restored database, before any server process starts.

-- Phones hold cursors that are ahead of the backup, so new changes are numbered past them. The
-- numbers come from the clock, so that they also rise when one backup is restored twice.
-- A phone resends its records when `seq` has jumped by RESTORE_HEAD_JUMP or more.
update record_heads
set seq = greatest(seq + 2000000, (extract(epoch from now()) * 1000000)::bigint);

insert into threads (id, last_change_id)
select id, extract(epoch from now() - timestamptz '2020-01-01Z')::int
from doctor_links where status <> 'ended'
on conflict (id) do update
set last_change_id = greatest(threads.last_change_id + 1000000, excluded.last_change_id);

-- A device that was signed out after the backup must not come back. Everyone signs in again,
-- and phones keep their records, unsent changes and reminders.
update sessions set locked = true;

-- Codes that were used or revoked after the backup must not work again.
delete from challenges;
delete from invite_codes where used_by is null;
