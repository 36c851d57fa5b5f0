package auth

import (
	"net/http"
	"strings"

	"github.com/gorilla/websocket"
)

const bearerSubprotocolPrefix = "bearer."

// GetBearerToken returns the token in the request's Authorization header, or "".
func GetBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// GetSocketToken returns the token in the subprotocols of a WebSocket handshake, or "".
func GetSocketToken(r *http.Request) string {
	for _, protocol := range websocket.Subprotocols(r) {
		if token, isBearer := strings.CutPrefix(protocol, bearerSubprotocolPrefix); isBearer {
			return token
		}
	}
	return ""
}
