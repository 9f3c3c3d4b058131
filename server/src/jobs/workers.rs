use apalis::prelude::*;
use apalis_cron::jiff::JiffSchedule;
use apalis_cron::{CronScheduler, Tick};
use jiff::Timestamp;
use jiff::tz::TimeZone;

use super::Job;
use crate::state::AppState;

/// Runs each job on a cron worker of its own until shutdown, so that none delays another.
pub async fn run_workers(state: AppState, jobs: Vec<Job>) -> anyhow::Result<()> {
    let schedule: JiffSchedule =
        format!("*/{} * * * * *", state.config.job_interval_seconds).parse()?;
    let shutdown = state.shutdown.clone();
    // A cron worker exits with an error when one run outlasts its interval.
    let mut monitor = Monitor::new().should_restart(move |_, _| !shutdown.is_cancelled());
    for job in jobs {
        let (state, schedule) = (state.clone(), schedule.clone());
        monitor = monitor.register(move |_| {
            WorkerBuilder::new(job.name)
                .backend(CronScheduler::new(schedule.clone()).with_timezone(TimeZone::UTC))
                .catch_panic()
                .concurrency(1)
                .data((state.clone(), job))
                .build(handle_tick)
        });
    }
    let shutdown_signal = async {
        state.shutdown.cancelled().await;
        Ok(())
    };
    Ok(monitor.run_with_signal(shutdown_signal).await?)
}

async fn handle_tick(_tick: Tick<TimeZone>, data: Data<(AppState, Job)>) {
    let (state, job) = &*data;
    // Registered before the run, so that a job that has never succeeded reports 0 instead of having
    // no series. Prometheus reserves the label `job` for the scrape target.
    let last_success =
        metrics::gauge!("trecho_job_last_success_timestamp_seconds", "job_name" => job.name);
    match job.run_until_idle(state).await {
        Ok(true) => last_success.set(Timestamp::now().as_second() as f64),
        Ok(false) => tracing::warn!(job = job.name, "job reached its batch limit"),
        Err(error) => tracing::error!(job = job.name, "job failed: {error:#}"),
    }
}
