package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/mail"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/text"
	"thumbstamp/server/internal/user"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	codeRange       = 1_000_000
)

// SignInCode is the latest code sent to an email.
type SignInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// SendCode emails a new code. The previous one stays valid unless the mail server accepts the message.
func (s *Service) SendCode(ctx context.Context, email, clientAddress string) error {
	email, err := user.NormalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.Limiter.ConsumeSignIn(ctx, clientAddress); err != nil {
		return err
	}
	if err := s.Limiter.Consume(ctx, ratelimit.CodesPerEmail, email); err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(codeRange))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	if err := s.Mail.SendSignInCode(ctx, email, code); err != nil {
		// Retries during a mail outage must not lock the user out for an hour.
		releaseErr := s.Limiter.Release(context.WithoutCancel(ctx), ratelimit.CodesPerEmail, email)
		return errors.Join(convertMailError(err), releaseErr)
	}

	// The code is sent, so it must be stored even if the client has disconnected.
	db := s.DB.WithContext(context.WithoutCancel(ctx))
	row := SignInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: s.Now().Add(codeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return nil
}

// VerifyCode consumes the email's code and returns its account, which it creates on first use.
func (s *Service) VerifyCode(ctx context.Context, email, code string) (user.User, error) {
	email, err := user.NormalizeEmail(email)
	if err != nil {
		return user.User{}, err
	}
	db := s.DB.WithContext(ctx)
	errInvalidCode := apperror.New(apperror.InvalidCode, "wrong or expired code")

	// The attempt is counted before the comparison, so that parallel guesses cannot exceed the limit.
	counted := db.Exec(
		"UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = ? AND expires_at > ? AND attempt_count < ?",
		email, s.Now(), maxCodeAttempts)
	if counted.Error != nil {
		return user.User{}, fmt.Errorf("count sign-in attempt: %w", counted.Error)
	}
	if counted.RowsAffected == 0 {
		return user.User{}, errInvalidCode
	}

	consumed := db.Delete(&SignInCode{}, "email = ? AND code_hash = ?", email, s.hashCode(email, normalizeCode(code)))
	if consumed.Error != nil {
		return user.User{}, fmt.Errorf("consume sign-in code: %w", consumed.Error)
	}
	if consumed.RowsAffected == 0 {
		return user.User{}, errInvalidCode
	}
	return user.FindOrCreate(db, email, s.Now())
}

func convertMailError(err error) error {
	if errors.Is(err, mail.ErrUnknownRecipient) {
		return apperror.NewInvalidField("email", "names a mailbox or domain that does not exist")
	}
	return apperror.Wrap(err, apperror.ServiceUnavailable, "the sign-in email could not be sent")
}

func (s *Service) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, s.Secret)
	hash.Write([]byte("sign-in code\x00" + email + "\x00" + code))
	return hash.Sum(nil)
}

// normalizeCode removes the separators of a pasted code and converts the digits of any script to ASCII.
func normalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case text.IsInvisible(character), unicode.Is(unicode.Dash, character):
			return -1
		case unicode.IsDigit(character):
			return convertDigit(character)
		default:
			return character
		}
	}, code)
}

// convertDigit relies on Unicode encoding decimal digits only in consecutive runs from 0 to 9.
func convertDigit(digit rune) rune {
	zero := digit
	for unicode.IsDigit(zero - 1) {
		zero--
	}
	return '0' + (digit-zero)%10
}
