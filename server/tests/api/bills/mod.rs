mod duplicates;
mod execution;
mod lookups;
mod payments;
mod retries;
mod schedules;
