use std::time::Duration;

use anyhow::anyhow;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use trecho_server::jobs::Job;
use trecho_server::jobs::workers::run_workers;

use crate::support::app::TestApp;
use crate::support::client::TEST_TIMEOUT;

const SETTINGS: [(&str, &str); 2] =
    [("JOB_INTERVAL_SECONDS", "1"), ("BACKGROUND_TIMEOUT_SECONDS", "3")];

/// Each run of the job under test adds one permit to `run_counter`.
async fn assert_three_runs(pool: PgPool, jobs: Vec<Job>, run_counter: &Semaphore) {
    let app = TestApp::with_settings(pool, &SETTINGS).await;
    tokio::spawn(run_workers(app.state.clone(), jobs));

    let result = tokio::time::timeout(TEST_TIMEOUT, run_counter.acquire_many(3)).await;

    assert!(result.is_ok(), "the job ran fewer than 3 times in {TEST_TIMEOUT:?}");
}

#[sqlx::test]
async fn worker_keeps_running_after_failed_run(pool: PgPool) {
    static RUN_COUNTER: Semaphore = Semaphore::const_new(0);
    let failing_job = Job {
        name: "failing_job",
        run_batch: |_| {
            RUN_COUNTER.add_permits(1);
            Box::pin(async { Err(anyhow!("injected failure").into()) })
        },
    };

    assert_three_runs(pool, vec![failing_job], &RUN_COUNTER).await;
}

#[sqlx::test]
async fn worker_keeps_running_after_run_longer_than_interval(pool: PgPool) {
    static RUN_COUNTER: Semaphore = Semaphore::const_new(0);
    let slow_job = Job {
        name: "slow_job",
        run_batch: |_| {
            RUN_COUNTER.add_permits(1);
            // apalis reads the system clock, so this run must take real time.
            Box::pin(async {
                tokio::time::sleep(Duration::from_millis(2_200)).await;
                Ok(0)
            })
        },
    };

    assert_three_runs(pool, vec![slow_job], &RUN_COUNTER).await;
}

#[sqlx::test]
async fn blocked_job_does_not_delay_another(pool: PgPool) {
    static RUN_COUNTER: Semaphore = Semaphore::const_new(0);
    let blocked_job = Job { name: "blocked_job", run_batch: |_| Box::pin(std::future::pending()) };
    let counted_job = Job {
        name: "counted_job",
        run_batch: |_| {
            RUN_COUNTER.add_permits(1);
            Box::pin(async { Ok(0) })
        },
    };

    assert_three_runs(pool, vec![blocked_job, counted_job], &RUN_COUNTER).await;
}

#[sqlx::test]
async fn worker_keeps_running_after_batch_that_never_returns(pool: PgPool) {
    static RUN_COUNTER: Semaphore = Semaphore::const_new(0);
    let blocked_job = Job {
        name: "blocked_job",
        run_batch: |_| {
            RUN_COUNTER.add_permits(1);
            Box::pin(std::future::pending())
        },
    };

    assert_three_runs(pool, vec![blocked_job], &RUN_COUNTER).await;
}
