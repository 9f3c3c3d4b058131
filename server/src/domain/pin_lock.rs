//! The failure counter that all PIN prompts share.

use jiff::{SignedDuration, Timestamp};

const MAX_FAILURE_COUNT: i32 = 5;
const MAX_LOCKOUT_COUNT: i32 = 3;
const LOCK_DURATION: SignedDuration = SignedDuration::from_mins(30);

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct PinLock {
    /// Incorrect PINs since the last lockout or correct PIN.
    pub failure_count: i32,
    /// Lockouts since the last correct PIN.
    pub lockout_count: i32,
    pub locked_until: Option<Timestamp>,
}

impl PinLock {
    pub fn is_recovery_required(self) -> bool {
        self.lockout_count >= MAX_LOCKOUT_COUNT
    }

    /// Returns the end of the lockout if it is after `current_time`.
    pub fn get_lock_end(self, current_time: Timestamp) -> Option<Timestamp> {
        self.locked_until.filter(|locked_until| *locked_until > current_time)
    }

    pub fn is_locked(self, current_time: Timestamp) -> bool {
        self.is_recovery_required() || self.get_lock_end(current_time).is_some()
    }

    pub fn count_remaining_attempts(self) -> i32 {
        MAX_FAILURE_COUNT - self.failure_count
    }

    pub fn add_failure(self, current_time: Timestamp) -> Self {
        if self.count_remaining_attempts() > 1 {
            return Self { failure_count: self.failure_count + 1, ..self };
        }
        Self {
            failure_count: 0,
            lockout_count: self.lockout_count + 1,
            locked_until: Some(current_time + LOCK_DURATION),
        }
    }
}
