use jiff::SignedDuration;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use trecho_server::domain::cents::Cents;
use trecho_server::domain::ledger::{Direction, SystemAccount, TransactionType};
use trecho_server::schemas::home::Account;
use trecho_server::services::ledger::{self, NewTransaction};
use uuid::Uuid;

use crate::support::app::TestApp;
use crate::support::client::{ApiResponse, send_request};
use crate::support::driver::PIN;
use crate::support::staff::TestStaff;

async fn search_names(staff: &TestStaff, query: &str) -> Vec<Value> {
    let request = staff.build_request(Method::GET, "/staff/drivers").query(&[("query", query)]);
    collect_field(&send_request(request).await.assert_success(), "name")
}

async fn post_action(staff: &TestStaff, account_id: Uuid, action: &str) -> ApiResponse {
    staff
        .post(
            &format!("/staff/drivers/{account_id}/{action}"),
            json!({ "reason": "Ligação do titular" }),
        )
        .await
}

fn collect_field(page: &Value, field: &str) -> Vec<Value> {
    page["items"].as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

#[sqlx::test]
async fn search_accepts_personal_data_as_typed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut applicant = app.create_applicant().await;
    applicant.application["name"] = json!("Célia Ramos D'Ávila");
    applicant.submit_application().await.assert_success();
    app.create_driver().await;
    let analyst = app.create_analyst().await;

    for query in [
        "CELIA davila",
        "d’ávila",
        "CPF: 020.596.505-93",
        "(65) 99942-5847",
        "Jonas@example.com ",
        "10000001",
    ] {
        assert_eq!(search_names(&analyst, query).await, ["Célia Ramos D'Ávila"], "{query}");
    }
}

#[sqlx::test]
async fn search_finds_owner_of_transaction(pool: PgPool) {
    const END_TO_END_ID: &str = "E00000000202701081300aBcDeFgHiJk";
    let app = TestApp::new(pool).await;
    app.create_pending_applicant().await;
    let credit = NewTransaction {
        end_to_end_id: Some(END_TO_END_ID.to_owned()),
        ..NewTransaction::new(TransactionType::PixIn, Direction::In, Cents(100), SystemAccount::PIX)
    };
    let transaction = app
        .change_account(&app.create_driver().await, async |work, account| {
            ledger::post_transaction(work, account, credit).await
        })
        .await;
    let analyst = app.create_analyst().await;

    for query in [END_TO_END_ID, &transaction.id.to_string()] {
        assert_eq!(search_names(&analyst, query).await, ["Marta Oliveira Prado"]);
    }
}

#[sqlx::test]
async fn search_has_no_wildcards(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_driver().await;

    assert!(search_names(&app.create_analyst().await, "%_\0").await.is_empty());
}

#[sqlx::test]
async fn empty_search_lists_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_driver().await;
    app.create_pending_applicant().await;

    assert_eq!(
        search_names(&app.create_analyst().await, " ").await,
        ["Jonas Ferreira Luz", "Marta Oliveira Prado"]
    );
}

#[sqlx::test]
async fn detail_masks_personal_data(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let account: Account = app.create_pending_applicant().await.get("/account").await.parse_body();

    let detail = app
        .create_analyst()
        .await
        .get(&format!("/staff/drivers/{}", account.id))
        .await
        .assert_success();

    assert_eq!(
        [&detail["cpfMasked"], &detail["phoneMasked"], &detail["emailMasked"]],
        ["***.596.505-**", "(65) *****-5847", "j***@example.com"]
    );
    assert!(["cpf", "phone", "email", "address"].iter().all(|field| detail.get(field).is_none()));
}

#[sqlx::test]
async fn reveal_is_audited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    let response = post_action(&app.create_analyst().await, driver.account_id, "reveal").await;

    assert_eq!(response.body["email"], driver.email);
    assert_eq!(app.list_audit_actions(driver.account_id).await, ["personal_data_revealed"]);
}

#[sqlx::test]
async fn actions_need_reason(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (analyst, driver) = (app.create_analyst().await, app.create_driver().await);

    for action in ["reveal", "block", "unblock", "end-sessions"] {
        let path = format!("/staff/drivers/{}/{action}", driver.account_id);

        analyst.post(&path, json!({ "reason": " " })).await.assert_field_errors(&["reason"]);
    }
}

#[sqlx::test]
async fn each_status_change_is_audited_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (analyst, driver) = (app.create_analyst().await, app.create_driver().await);

    for (action, expected_status) in
        [("block", "blocked"), ("block", "blocked"), ("unblock", "active")]
    {
        post_action(&analyst, driver.account_id, action).await.assert_success();

        assert_eq!(driver.get("/account").await.body["status"], expected_status);
    }
    assert_eq!(
        app.list_audit_actions(driver.account_id).await,
        ["account_blocked", "account_unblocked"]
    );
}

#[sqlx::test]
async fn unblock_does_not_reopen_closed_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    driver.post("/account/closure", json!({ "pin": PIN })).await.assert_success();

    post_action(&app.create_analyst().await, driver.account_id, "unblock")
        .await
        .assert_problem(409, "account_closed");
}

#[sqlx::test]
async fn staff_end_driver_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;

    post_action(&app.create_analyst().await, driver.account_id, "end-sessions")
        .await
        .assert_success();

    assert_eq!(driver.get("/account").await.body["endReason"], "ended_by_staff");
}

#[sqlx::test]
async fn admin_moves_access_to_new_contact(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let driver = app.create_driver().await;
    let change = json!({ "contact": "41 98877-6655", "reason": "Perdeu o chip" });

    app.create_admin()
        .await
        .put(&format!("/staff/drivers/{}/contact", driver.account_id), change)
        .await
        .assert_success();

    driver.get("/account").await.assert_problem(401, "invalid_token");
    assert_eq!(
        app.open_full_session("+5541988776655").await.get("/profile").await.body["cpf"],
        driver.cpf
    );
}

#[sqlx::test]
async fn timeline_merges_records_across_pages(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (analyst, driver) = (app.create_analyst().await, app.create_driver().await);
    app.open_full_session(&driver.phone).await;
    app.advance_clock(SignedDuration::from_secs(1));
    post_action(&analyst, driver.account_id, "reveal").await.assert_success();
    for amount_cents in 1..=30 {
        app.advance_clock(SignedDuration::from_secs(1));
        app.credit_driver(&driver, amount_cents).await;
    }
    let path = format!("/staff/drivers/{}/timeline", driver.account_id);

    let first_page = analyst.get(&path).await.assert_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = analyst.get(&format!("{path}?cursor={cursor}")).await.assert_success();

    assert_eq!(collect_field(&first_page, "amountCents"), Vec::from_iter((1..=30).rev()));
    assert_eq!(collect_field(&second_page, "kind"), ["staff_action", "notification"]);
}
