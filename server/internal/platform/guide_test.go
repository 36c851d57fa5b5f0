package platform_test

import (
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

// examplePattern matches a shell block, and the JSON block that directly follows it, if any.
var examplePattern = regexp.MustCompile("(?s)```sh\n(.*?)```(?:\n\n```json\n(.*?)```)?")

// curlWrapper makes each curl call write its body to a file, and print only its status.
const curlWrapper = `curl() { command curl -q -sS --noproxy '*' -o response.json -w '%{http_code}\n' "$@"; }` + "\n"

// createGuideVariables creates the members that the guide refers to, and returns its variables.
func createGuideVariables(server *servertest.Server) []string {
	club := server.CreateClub()
	member := server.AddMember(club)
	variables := object{
		"PATH":           os.Getenv("PATH"),
		"API":            "http://" + server.Address + "/platform",
		"KEY":            servertest.PlatformAPIKey,
		"CLUB_ID":        club.ID,
		"APPLICATION_ID": server.SignUp().Apply(club.ID).ID,
		"MEMBERSHIP_ID":  member.Membership.ID,
		"PROFILE_ID":     member.Profile.ID,
		"THREAD_ID":      member.Membership.ThreadID,
		"MESSAGE_ID":     member.SendMessage(member.Membership.ThreadID, "Når åpner dørene?").ID,
		"PLAYER_CODE":    "pc:" + member.Profile.PlayerCode,
	}
	for _, name := range []string{"FILE_ID", "TOURNAMENT_ID", "CASH_NIGHT_ID", "POST_ID", "POLL_ID", "REPLY_ID"} {
		// uuidgen prints uppercase on macOS.
		variables[name] = strings.ToUpper(scalar.NewID().String())
	}
	var environment []string
	for name, value := range variables {
		environment = append(environment, fmt.Sprint(name, "=", value))
	}
	return environment
}

func TestIntegrationGuideExamplesGiveTheirDocumentedResponses(t *testing.T) {
	t.Parallel()
	guide, err := os.ReadFile("../../../docs/platform-integration.md")
	require.NoError(t, err)
	environment, directory := createGuideVariables(servertest.Start(t)), t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "photo.jpg"), servertest.EncodeJPEG(t, 2000, 1500), 0o600))
	examples := examplePattern.FindAllStringSubmatch(string(guide), -1)
	require.NotEmpty(t, examples)

	for _, example := range examples {
		script, expectedJSON := example[1], example[2]
		command := exec.CommandContext(t.Context(), "sh", "-euc", curlWrapper+script)
		command.Dir, command.Env = directory, environment
		statuses, err := command.CombinedOutput()
		require.NoError(t, err, "%s\n%s", script, statuses)
		body, err := os.ReadFile(filepath.Join(directory, "response.json"))
		require.NoError(t, err)

		var expected, actual object
		if expectedJSON != "" {
			require.NoError(t, json.Unmarshal([]byte(expectedJSON), &expected))
			require.NoError(t, json.Unmarshal(body, &actual))
			require.Subset(t, actual, expected, script)
		}
		if _, isRefusal := expected["code"]; !isRefusal {
			require.Regexp(t, `^(20[04]\n)+$`, string(statuses), "%s\n%s", script, body)
		}
	}
}
