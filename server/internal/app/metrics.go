package app

import (
	"context"
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"klover/server/internal/live"
	"klover/server/internal/store"
)

const backlogQueryTimeout = 2 * time.Second

var (
	jobCountMetric = prometheus.NewDesc("klover_jobs_waiting", "Jobs that have not been completed.", nil, nil)
	jobAgeMetric   = prometheus.NewDesc("klover_jobs_oldest_age_seconds", "Age of the oldest job that has not been completed.", nil, nil)
)

type metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

func newMetrics(db *sql.DB, records *store.Store, hub *live.Hub) *metrics {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name: "klover_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})
	openSockets := prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "klover_sockets_open",
		Help: "Open WebSockets on this instance.",
	}, func() float64 { return float64(hub.CountSockets()) })

	registry := prometheus.NewRegistry()
	registry.MustRegister(requestDuration, openSockets, backlogCollector{records},
		collectors.NewDBStatsCollector(db, "klover"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return &metrics{registry: registry, requestDuration: requestDuration}
}

func (m *metrics) observeRequest(route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// MetricsHandler serves GET /metrics. It has no authentication, so it belongs on a private address.
func (a *App) MetricsHandler() http.Handler {
	mux := http.NewServeMux()
	// While MySQL is down, the other metrics are still served.
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return mux
}

// backlogCollector implements prometheus.Collector, with one query for each scrape.
type backlogCollector struct{ store *store.Store }

func (c backlogCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- jobCountMetric
	descriptions <- jobAgeMetric
}

func (c backlogCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), backlogQueryTimeout)
	defer cancel()
	backlog, err := c.store.GetJobBacklog(ctx)
	if err != nil {
		samples <- prometheus.NewInvalidMetric(jobCountMetric, err)
		return
	}
	samples <- prometheus.MustNewConstMetric(jobCountMetric, prometheus.GaugeValue, float64(backlog.JobCount))
	samples <- prometheus.MustNewConstMetric(jobAgeMetric, prometheus.GaugeValue, float64(backlog.OldestAgeSeconds))
}
