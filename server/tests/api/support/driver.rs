use std::ops::Deref;
use std::sync::atomic::{AtomicU32, Ordering};

use jiff_sqlx::ToSqlx;
use serde_json::json;
use trecho_server::db;
use trecho_server::domain::cents::Cents;
use trecho_server::domain::formats::cpf::Cpf;
use trecho_server::domain::ledger::{Direction, SystemAccount, TransactionType};
use trecho_server::domain::session::SessionAccess;
use trecho_server::schemas::home::Account;
use trecho_server::schemas::transaction::Transaction;
use trecho_server::services::ledger::{self, LockedAccount, NewTransaction};
use trecho_server::services::unit_of_work::UnitOfWork;
use uuid::Uuid;

use super::app::TestApp;
use super::client::ApiClient;

pub const PIN: &str = "482915";
pub const INCORRECT_PIN: &str = "905317";

static DRIVER_COUNT: AtomicU32 = AtomicU32::new(0);

/// An approved, signed-in driver. It dereferences to a client that sends the driver's token.
pub struct TestDriver {
    pub account_id: Uuid,
    pub token: String,
    pub cpf: String,
    pub phone: String,
    pub email: String,
    pub client: ApiClient,
}

impl Deref for TestDriver {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl TestDriver {
    pub async fn get_account(&self) -> Account {
        self.get("/account").await.parse_body()
    }

    /// Submits five incorrect PINs.
    pub async fn lock_pin(&self) {
        for _ in 0..4 {
            self.submit_pin(INCORRECT_PIN).await.assert_problem(422, "incorrect_pin");
        }
        self.submit_pin(INCORRECT_PIN).await.assert_problem(423, "pin_locked");
    }
}

impl TestApp {
    /// Inserts the driver directly. The onboarding tests cover the way through the API.
    pub async fn create_driver(&self) -> TestDriver {
        let index = DRIVER_COUNT.fetch_add(1, Ordering::SeqCst);
        let (account_id, cpf) = (Uuid::now_v7(), build_cpf(index));
        let (phone, email) = (format!("+556699{index:07}"), format!("driver{index}@example.com"));
        let permit = self.state.password_hasher.acquire_permit().await.unwrap();
        let pin_hash = permit.hash_password(PIN).await.unwrap();

        let mut work = UnitOfWork::begin(&self.state).await.unwrap();
        let current_time = work.current_time;
        sqlx::query(
            "WITH account AS (
                 INSERT INTO accounts (id, kyc_status, created_at) VALUES ($1, 'approved', $2)
             )
             INSERT INTO drivers (account_id, name, cpf, birth_date, phone, email, address, terms_version)
             VALUES ($1, 'Marta Oliveira Prado', $3, '1984-03-14', $4, $5, $6, '1')",
        )
        .bind(account_id)
        .bind(current_time.to_sqlx())
        .bind(&cpf)
        .bind(&phone)
        .bind(&email)
        .bind(json!({ "cep": "78700000", "street": "Rua A", "number": "1", "city": "Rondonópolis", "uf": "MT" }))
        .execute(&mut *work)
        .await
        .unwrap();
        db::pins::save_pin(&mut work, account_id, &pin_hash).await.unwrap();
        let session_id = db::sessions::insert_session(
            &mut work,
            Some(account_id),
            SessionAccess::Full,
            current_time,
        )
        .await
        .unwrap();
        work.commit().await.unwrap();

        let token = self.state.token_signer.sign_token(session_id).unwrap();
        TestDriver { account_id, client: self.client.with_token(&token), token, cpf, phone, email }
    }

    pub async fn create_driver_with_balance(&self, balance_cents: i64) -> TestDriver {
        let driver = self.create_driver().await;
        self.credit_driver(&driver, balance_cents).await;
        driver
    }

    pub async fn credit_driver(&self, driver: &TestDriver, amount_cents: i64) -> Transaction {
        let credit = NewTransaction::new(
            TransactionType::PixIn,
            Direction::In,
            Cents(amount_cents),
            SystemAccount::PIX,
        );
        self.change_account(driver, async |work, account| {
            ledger::post_transaction(work, account, credit).await
        })
        .await
    }

    pub async fn create_hold(&self, driver: &TestDriver, amount_cents: i64) -> Uuid {
        self.change_account(driver, async |work, account| {
            ledger::create_hold(work, account, Cents(amount_cents)).await
        })
        .await
    }

    /// Posts a card debit. The part above the available balance becomes a receivable.
    pub async fn force_debit(&self, driver: &TestDriver, amount_cents: i64) {
        let debit = NewTransaction::new(
            TransactionType::Card,
            Direction::Out,
            Cents(amount_cents),
            SystemAccount::CARD,
        );
        self.change_account(driver, async |work, account| {
            ledger::post_forced_debit(work, account, debit).await
        })
        .await;
    }

    /// Runs a ledger operation on the driver's locked account, and commits.
    pub async fn change_account<T>(
        &self,
        driver: &TestDriver,
        operation: impl AsyncFnOnce(
            &mut UnitOfWork,
            &mut LockedAccount,
        ) -> trecho_server::error::Result<T>,
    ) -> T {
        let mut work = UnitOfWork::begin(&self.state).await.unwrap();
        let mut account = ledger::lock_account(&mut work, driver.account_id).await.unwrap();
        let result = operation(&mut work, &mut account).await.unwrap();
        work.commit().await.unwrap();
        result
    }

    /// Sets `status` to `active`, `blocked` or `closed`, with no other effect.
    pub async fn set_account_status(&self, driver: &TestDriver, status: &str) {
        sqlx::query("UPDATE accounts SET status = $2::account_status WHERE id = $1")
            .bind(driver.account_id)
            .bind(status)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }
}

/// Returns a different valid CPF for each `index`.
pub fn build_cpf(index: u32) -> String {
    (0..100)
        .map(|check_digits| format!("52{index:07}{check_digits:02}"))
        .find(|cpf| Cpf::parse(cpf).is_ok())
        .unwrap()
}
