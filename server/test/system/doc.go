// Package system runs the production binary on loopback, against PostgreSQL, Redis, an SMTP server and a model
// server. Its benchmarks are the fault run and the load run.
package system
