//! Background jobs. Deadlines live in our rows, so a job only looks for what is due, and is safe on
//! every replica at once.

mod accounts;
mod bills;
mod cards;
mod fuel;
mod payments;
mod pix;
mod staff;
pub mod workers;

use futures_util::future::{BoxFuture, join_all};

use crate::error::Result;
use crate::services::background::run_with_timeout;
use crate::state::AppState;

const MAX_BATCHES_PER_RUN: usize = 200;

#[derive(Clone, Copy)]
pub struct Job {
    pub name: &'static str,
    /// Processes one bounded batch of due rows, and returns how many it processed.
    pub run_batch: fn(&AppState) -> BoxFuture<'_, Result<usize>>,
}

impl Job {
    /// Returns false if it stopped at `MAX_BATCHES_PER_RUN`, when rows may still be due.
    pub async fn run_until_idle(self, state: &AppState) -> Result<bool> {
        for _ in 0..MAX_BATCHES_PER_RUN {
            if state.shutdown.is_cancelled()
                || run_with_timeout(state, (self.run_batch)(state)).await? == 0
            {
                return Ok(true);
            }
        }
        Ok(false)
    }
}

pub fn list_jobs() -> Vec<Job> {
    [accounts::JOBS, bills::JOBS, cards::JOBS, fuel::JOBS, payments::JOBS, pix::JOBS, staff::JOBS]
        .concat()
}

/// Runs everything that is due at the clock's current time.
pub async fn run_due_jobs(state: &AppState) -> Result<()> {
    join_all(list_jobs().into_iter().map(|job| job.run_until_idle(state)))
        .await
        .into_iter()
        .try_for_each(|result| result.map(drop))
}
