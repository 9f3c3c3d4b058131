//! Runs seeded random sequences of money operations on the server and on an in-memory model.
//!
//! `MODEL_SEED` sets the first seed, and `MODEL_STEP_COUNT` the minimum length of a sequence.

mod actual;
mod expected;
mod generator;
mod operation;

use std::collections::HashSet;
use std::mem::discriminant;

use sqlx::PgPool;

use self::actual::System;
use self::expected::Model;
use self::generator::{Generator, OPERATION_KIND_COUNT};
use self::operation::{DRIVER_COUNT, Operation, Outcome};

const DEFAULT_SEED: u64 = 1;
const DEFAULT_STEP_COUNT: u64 = 400;
/// Bounds the steps that a sequence adds to get every kind of operation accepted.
const MAX_EXTRA_STEP_COUNT: u64 = 5_000;

/// Prints the seed and the steps if the test panics, in an assertion or anywhere else.
struct Sequence {
    seed: u64,
    steps: Vec<(Operation, Outcome)>,
}

impl Drop for Sequence {
    fn drop(&mut self) {
        if !std::thread::panicking() {
            return;
        }
        for (index, (operation, outcome)) in self.steps.iter().enumerate() {
            eprintln!("{index:>5} {operation:?}, expected {outcome:?}");
        }
        eprintln!(
            "Reproduce with MODEL_SEED={} MODEL_STEP_COUNT={} and the test model::first_sequence",
            self.seed,
            self.steps.len()
        );
    }
}

fn read_setting(name: &str, default_value: u64) -> u64 {
    std::env::var(name).map_or(default_value, |value| value.parse().expect(name))
}

async fn assert_sequence_matches_model(pool: PgPool, seed_offset: u64) {
    let seed = read_setting("MODEL_SEED", DEFAULT_SEED) + seed_offset;
    let min_step_count = read_setting("MODEL_STEP_COUNT", DEFAULT_STEP_COUNT);
    let mut system = System::start(pool).await;
    let mut model = Model::new(system.app.state.clock.now());
    let mut generator = Generator::new(seed);
    let mut sequence = Sequence { seed, steps: Vec::new() };
    let mut accepted_kinds = HashSet::new();

    for step_count in 1..=min_step_count + MAX_EXTRA_STEP_COUNT {
        let operation = generator.generate_operation(&model);
        let expected_outcome = model.apply_operation(operation);
        sequence.steps.push((operation, expected_outcome));

        let outcome = system.execute_operation(operation).await;

        assert_eq!(outcome, expected_outcome.map_err(str::to_owned));
        for driver in 0..DRIVER_COUNT {
            assert_eq!(
                system.get_figures(driver).await,
                model.get_figures(driver),
                "driver {driver}"
            );
        }
        assert_eq!(system.app.list_ledger_violations().await, []);

        accepted_kinds.extend(outcome.is_ok().then_some(discriminant(&operation)));
        if step_count >= min_step_count && accepted_kinds.len() == OPERATION_KIND_COUNT {
            return;
        }
    }
    panic!(
        "only {} of {OPERATION_KIND_COUNT} kinds of operation were accepted",
        accepted_kinds.len()
    );
}

#[sqlx::test]
async fn first_sequence_matches_model(pool: PgPool) {
    assert_sequence_matches_model(pool, 0).await;
}

#[sqlx::test]
async fn second_sequence_matches_model(pool: PgPool) {
    assert_sequence_matches_model(pool, 1).await;
}

#[sqlx::test]
async fn third_sequence_matches_model(pool: PgPool) {
    assert_sequence_matches_model(pool, 2).await;
}
