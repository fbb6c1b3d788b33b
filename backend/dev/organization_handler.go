package main

import (
	"encoding/json"
	"net/http"

	"tapshift/backend/dev/demo"
)

// newOrganizationHandler creates one organization per request, which isolates end-to-end tests.
func newOrganizationHandler(seeder demo.Seeder) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var request struct {
			DemoData bool `json:"demoData"`
		}
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			http.Error(w, `the body must be {"demoData": boolean}`, http.StatusBadRequest)
			return
		}
		created, err := seeder.CreateIsolatedOrganization(r.Context(), request.DemoData)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(created) // A write fails only when the client has disconnected.
	})
}
