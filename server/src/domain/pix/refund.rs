use jiff::{SignedDuration, Timestamp};

const REFUND_WINDOW: SignedDuration = SignedDuration::from_hours(90 * 24);

pub fn is_in_refund_window(received_at: Timestamp, current_time: Timestamp) -> bool {
    current_time.duration_since(received_at) <= REFUND_WINDOW
}
