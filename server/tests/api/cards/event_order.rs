use futures_util::future::join_all;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::cards::build_decline;

/// Their net debit is 4,500 − 1,000.
const EVENTS: [(&str, i64); 4] =
    [("authorisations", 6_000), ("captures", 4_500), ("reversals", 6_000), ("refunds", 1_000)];

fn list_permutations<T: Copy>(items: &[T]) -> Vec<Vec<T>> {
    let Some((first, remainder)) = items.split_first() else {
        return vec![Vec::new()];
    };
    let mut permutations = Vec::new();
    for order in list_permutations(remainder) {
        for index in 0..=order.len() {
            permutations.push([&order[..index], &[*first], &order[index..]].concat());
        }
    }
    permutations
}

#[sqlx::test]
async fn every_order_of_repeated_events_gives_same_balance(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(100_000).await;
    let mut expected_balance = 100_000;

    for events in list_permutations(&EVENTS) {
        let purchase = app.build_purchase(card_id);
        for (event, amount_cents) in events.repeat(2) {
            purchase.send_event(event, amount_cents).await.assert_success();
        }
        expected_balance -= 3_500;
        assert_eq!(driver.get_balance_and_held().await, (expected_balance, 0), "{events:?}");
    }

    assert_eq!(expected_balance, 100_000 - 24 * 3_500);
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn concurrent_repeated_events_post_once(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);

    let deliveries = EVENTS
        .repeat(3)
        .into_iter()
        .map(|(event, amount_cents)| purchase.send_event(event, amount_cents));
    for response in join_all(deliveries).await {
        response.assert_success();
    }

    assert_eq!(driver.get_balance_and_held().await, (6_500, 0));
    assert!(app.list_ledger_violations().await.is_empty());
}

#[sqlx::test]
async fn authorisation_after_capture_holds_nothing(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_capture(4_000).await;

    assert_eq!(purchase.send_authorisation(4_000).await["approved"], true);
    assert_eq!(driver.get_balance_and_held().await, (6_000, 0));
}

#[sqlx::test]
async fn authorisation_after_reversal_is_declined(pool: PgPool) {
    let app = TestApp::with_card_gateway(pool).await;
    let (driver, card_id) = app.create_cardholder(10_000).await;
    let purchase = app.build_purchase(card_id);
    purchase.send_reversal(4_000).await;

    assert_eq!(purchase.send_authorisation(4_000).await, build_decline("already_reversed"));
    assert_eq!(driver.get_balance_and_held().await, (10_000, 0));
}
