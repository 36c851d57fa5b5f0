package jobs_test

import (
	"testing"

	"klover/server/internal/servertest"
)

type object = servertest.Object

func TestMain(m *testing.M) { servertest.Main(m) }
