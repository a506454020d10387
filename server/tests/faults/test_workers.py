import asyncio

import psutil
from sqlalchemy import text

from tests.faults.cluster import wait_for_log_entry
from tests.faults.mail import list_notified_ids, make_mails_due, schedule_mail, wait_for_mails
from tests.support.processes import PROCESS_TIMEOUT_SECONDS, start_processes
from tests.support.sockets import wait_until


async def test_mail_is_sent_once_after_its_worker_is_killed_mid_job(cluster, context, member_client, colleague_client):
    async def check_blocked_job():
        return await session.scalar(text("SELECT count(*) FROM pg_locks WHERE NOT granted"))

    mail_id = await schedule_mail(member_client, colleague_client)
    async with context.begin_transaction() as session:
        # The job blocks on this lock after it has claimed the mail and before it commits.
        await session.execute(text("LOCK TABLE notifications IN SHARE MODE"))
        await make_mails_due(context, [mail_id])
        await wait_until(check_blocked_job, PROCESS_TIMEOUT_SECONDS)
        await asyncio.gather(*(worker.kill() for worker in cluster.workers))

    await start_processes(*cluster.workers)
    await wait_for_mails(colleague_client, [mail_id])

    assert await list_notified_ids(colleague_client, "mail") == [mail_id]


async def test_workers_resume_after_failing_on_both_services(cluster, context, member_client, colleague_client):
    mail_id = await schedule_mail(member_client, colleague_client)
    for service, failure_text in ((cluster.postgresql, "job_failed"), (cluster.redis, "Message Error")):
        await service.stop()
        await wait_for_log_entry(cluster.workers, failure_text)
        await service.start()

    await make_mails_due(context, [mail_id])
    await wait_for_mails(colleague_client, [mail_id])

    assert [worker.is_running for worker in cluster.workers] == [True, True]


async def test_worker_has_no_child_process_that_could_outlive_it(cluster):
    assert psutil.Process(cluster.workers[0].process.pid).children() == []


async def test_sigterm_stops_a_worker_cleanly_with_and_without_redis(cluster):
    await cluster.workers[0].stop()
    await cluster.redis.kill()
    await cluster.workers[1].stop()

    assert [worker.process.returncode for worker in cluster.workers] == [0, 0]
