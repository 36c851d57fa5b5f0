package member_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

func TestNamesAreTrimmedAndCountedInCodePoints(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()
	name := strings.Repeat("🂡", 40)

	assert.Equal(t, &name, member.UpdateProfile(object{"displayName": "\u00a0 " + name + "\n"}).DisplayName)
	member.Patch("/me", object{"displayName": name + "a"}).RequireFieldError("displayName", memberapi.FieldErrorCodeTooLong)
}

func TestNameOfOneCharacterAfterTrimmingIsRefused(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).SignUp()

	member.Patch("/me", object{"displayName": " a "}).RequireFieldError("displayName", memberapi.FieldErrorCodeTooShort)
	member.Patch("/me", object{"nickname": " a "}).RequireFieldError("nickname", memberapi.FieldErrorCodeTooShort)
}

func TestOmittedNameKeepsItsValue(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()
	member.UpdateProfile(object{"displayName": "Kari", "nickname": "Kløverdame"})

	assert.Equal(t, new("Kløverdame"), member.UpdateProfile(object{"displayName": "Kari Nordmann"}).Nickname)
	assert.Equal(t, new("Kari Nordmann"), member.UpdateProfile(object{"nickname": "Spardame"}).DisplayName)
}

func TestNullOrBlankRemovesTheNickname(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	for _, nickname := range []any{nil, "", "  "} {
		member.UpdateProfile(object{"nickname": "Kløverdame"})

		assert.Nil(t, member.UpdateProfile(object{"nickname": nickname}).Nickname)
	}
}

func TestNicknameWithAPhoneNumberIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	for _, nickname := range []string{"91234567", "Kari 912 34 567", "91 23 45 67", "+47 912-34-567", "(912) 34.567", "9 1 2 3 4 5 6 7", "912\u00a034\u00a0567"} {
		member.Patch("/me", object{"nickname": nickname}).RequireFieldError("nickname", memberapi.FieldErrorCodeContainsPhoneNumber)
	}
}

func TestNicknameWithOtherDigitsIsAccepted(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	for _, nickname := range []string{"Kari1987", "7-2 offsuit", "1234567", "Ola 1990 fra 5003"} {
		assert.Equal(t, &nickname, member.UpdateProfile(object{"nickname": nickname}).Nickname)
	}
}

func TestNameWithSQLSyntaxIsStoredAsText(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	name := `O'Brien \'); -- ? :id %s`

	assert.Equal(t, &name, server.SignUp().UpdateProfile(object{"displayName": name}).DisplayName)
}

func TestRegeneratingThePlayerCodeInvalidatesTheOldOne(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	playersPath := "/clubs/" + club.ID.String() + "/players/"

	profile := servertest.Decode[memberapi.Profile](member.Post("/me/player-code", nil))

	server.Platform.Get(playersPath+member.Profile.PlayerCode).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
	server.Platform.Get(playersPath + profile.PlayerCode).RequireStatus(http.StatusOK)
}

func TestNewProfileHasEveryNotificationOnAndNoClub(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	assert.Equal(t, memberapi.Me{
		Profile:                 member.Profile,
		Memberships:             []memberapi.Membership{},
		Applications:            []memberapi.Application{},
		NotificationPreferences: memberapi.NotificationPreferences{Schedule: true, Live: true, News: true, Messages: true},
	}, member.GetMe())
}
