use std::sync::Arc;

use jiff::Timestamp;

/// The source of business time. Tests and the dev entry point inject an adjustable one.
#[derive(Clone)]
pub struct Clock(Arc<dyn Fn() -> Timestamp + Send + Sync>);

impl Clock {
    pub fn new(read_time: impl Fn() -> Timestamp + Send + Sync + 'static) -> Self {
        Self(Arc::new(read_time))
    }

    /// Returns the time in whole milliseconds, which PostgreSQL and JavaScript both keep exactly.
    pub fn now(&self) -> Timestamp {
        Timestamp::from_millisecond(self.0().as_millisecond())
            .expect("a truncated timestamp is in range")
    }
}

impl Default for Clock {
    fn default() -> Self {
        Self::new(Timestamp::now)
    }
}
