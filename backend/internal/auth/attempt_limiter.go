package auth

import (
	"sync"
	"time"

	"github.com/go-chi/httprate"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
)

const attemptWindow = 15 * time.Minute

var errRateLimited = apperror.New(apperror.RateLimited, "rate_limited")

// attemptLimiter limits attempts per e-mail and IP pair, and more loosely per IP, because a whole
// team shares one Wi-Fi. Counts are per process and cover the current and the previous window.
type attemptLimiter struct {
	now       calendar.Clock
	pairLimit int
	ipLimit   int
	mutex     sync.Mutex
	counter   httprate.LimitCounter
}

func newAttemptLimiter(now calendar.Clock, pairLimit, ipLimit int) *attemptLimiter {
	return &attemptLimiter{now: now, pairLimit: pairLimit, ipLimit: ipLimit, counter: httprate.NewLocalLimitCounter(attemptWindow)}
}

// reserveAttempt counts an attempt, or returns errRateLimited. Counting before the password check
// keeps parallel guesses within the limit; release takes the attempt back after a success, or
// after a server failure, so that an outage locks nobody out.
func (l *attemptLimiter) reserveAttempt(email, clientIP string) (release func(), err error) {
	ipKey := httprate.CanonicalizeIP(clientIP)
	limitsByKey := map[string]int{ipKey: l.ipLimit, ipKey + " " + email: l.pairLimit}

	l.mutex.Lock()
	defer l.mutex.Unlock()
	window := l.getWindow()
	for key, limit := range limitsByKey {
		currentCount, previousCount, err := l.counter.Get(key, window, window.Add(-attemptWindow))
		if err != nil {
			return nil, err
		}
		if currentCount+previousCount >= limit {
			return nil, errRateLimited
		}
	}
	addAttempts := func(amount int) {
		for key := range limitsByKey {
			_ = l.counter.IncrementBy(key, l.getWindow(), amount) // The local counter never fails.
		}
	}
	addAttempts(1)
	return func() { addAttempts(-1) }, nil
}

func (l *attemptLimiter) getWindow() time.Time { return l.now().UTC().Truncate(attemptWindow) }
