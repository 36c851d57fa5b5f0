package app

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	requestsPerSecond   = 20
	defaultRequestBurst = 200
	evictionInterval    = time.Minute
)

// rateLimiter keeps a token bucket for each profile or session ID. It ignores the client's address,
// because a whole venue shares one.
type rateLimiter struct {
	burst int
	now   func() time.Time

	mutex        sync.Mutex
	buckets      map[scalar.ID]*rate.Limiter
	nextEviction time.Time
}

func newRateLimiter(burst int, now func() time.Time) *rateLimiter {
	return &rateLimiter{burst: burst, now: now, buckets: map[scalar.ID]*rate.Limiter{}}
}

// admitRequest counts one request, or returns problem.ErrRateLimited.
func (l *rateLimiter) admitRequest(id scalar.ID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.now()
	if now.After(l.nextEviction) {
		// A full bucket behaves like a new one.
		maps.DeleteFunc(l.buckets, func(_ scalar.ID, bucket *rate.Limiter) bool { return bucket.TokensAt(now) >= float64(l.burst) })
		l.nextEviction = now.Add(evictionInterval)
	}
	if l.buckets[id] == nil {
		l.buckets[id] = rate.NewLimiter(requestsPerSecond, l.burst)
	}
	if !l.buckets[id].AllowN(now, 1) {
		return problem.ErrRateLimited.WithRetryAfter(time.Second)
	}
	return nil
}
