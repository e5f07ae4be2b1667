package fake

import (
	"context"
	"sync"
)

// MailSender is a mail.Sender that records codes in memory.
type MailSender struct {
	mutex       sync.Mutex
	codeByEmail map[string]string
	err         error
}

// NewMailSender returns a sender that accepts every message.
func NewMailSender() *MailSender {
	return &MailSender{codeByEmail: map[string]string{}}
}

// SendSignInCode records code, or returns the error passed to SetError.
func (s *MailSender) SendSignInCode(_ context.Context, email, code string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err != nil {
		return s.err
	}
	s.codeByEmail[email] = code
	return nil
}

// LastCode returns the latest code sent to email, or "" if there is none.
func (s *MailSender) LastCode(email string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.codeByEmail[email]
}

// SetError makes later sends fail with err; nil restores delivery.
func (s *MailSender) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}
