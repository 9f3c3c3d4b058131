//! Verification codes, and the limits on sending and guessing them. Each history covers the last
//! `LIMIT_WINDOW` and is ordered newest first.

use jiff::{SignedDuration, Timestamp};

pub const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);
pub const LIMIT_WINDOW: SignedDuration = SignedDuration::from_hours(1);
const RESEND_DELAY: SignedDuration = SignedDuration::from_secs(30);
const MAX_CODES_PER_WINDOW: usize = 10;
const MAX_REQUESTER_FAILURES: usize = 5;
const LOCKOUT_DURATION: SignedDuration = SignedDuration::from_mins(15);
const MAX_FAILURES_PER_WINDOW: usize = 20;

pub struct SentCode {
    pub is_same_contact: bool,
    pub is_used: bool,
    pub created_at: Timestamp,
}

pub struct CodeFailure {
    pub is_same_requester: bool,
    pub is_lockout: bool,
    pub created_at: Timestamp,
}

pub fn generate_code() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}

/// Returns the digits of a typed or pasted code.
pub fn normalise_code(input: &str) -> String {
    input.chars().filter(char::is_ascii_digit).collect()
}

/// Returns the earliest time of the next code. `codes` went to the contact, or were requested by
/// the same session, so that one session cannot send messages to unlimited contacts.
pub fn find_next_send_time(codes: &[SentCode]) -> Option<Timestamp> {
    let unused_code = codes.iter().find(|code| code.is_same_contact).filter(|code| !code.is_used);
    let resend_time = unused_code.map(|code| code.created_at + RESEND_DELAY);
    let window_end = codes.get(MAX_CODES_PER_WINDOW - 1).map(|code| code.created_at + LIMIT_WINDOW);
    resend_time.max(window_end)
}

/// Returns the earliest time of the requester's next attempt, given the contact's `failures`.
pub fn find_next_attempt_time(failures: &[CodeFailure]) -> Option<Timestamp> {
    let lockout = failures.iter().find(|failure| failure.is_same_requester && failure.is_lockout);
    let lockout_end = lockout.map(|failure| failure.created_at + LOCKOUT_DURATION);
    let window_end =
        failures.get(MAX_FAILURES_PER_WINDOW - 1).map(|failure| failure.created_at + LIMIT_WINDOW);
    lockout_end.max(window_end)
}

/// Returns the attempts that the requester has left after `failures` and one more.
pub fn count_remaining_attempts(failures: &[CodeFailure]) -> usize {
    let own_failures = failures.iter().filter(|failure| failure.is_same_requester);
    let failure_count = own_failures.take_while(|failure| !failure.is_lockout).count() + 1;
    MAX_REQUESTER_FAILURES.saturating_sub(failure_count)
}
