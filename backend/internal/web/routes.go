package web

import (
	"net/http"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/auth"
)

func (s *site) buildRouter() *http.ServeMux {
	router := http.NewServeMux()
	router.HandleFunc("GET /admin/static/{version}/{file...}", serveStaticFile)
	addPublicRoute := func(pattern string, handle handlerFunc) { router.Handle(pattern, s.serve(maxFormBytes, handle)) }
	addManagerRoute := func(pattern string, handle handlerFunc) { addPublicRoute(pattern, s.requireSession(handle)) }
	addOwnerRoute := func(pattern string, handle handlerFunc) { addManagerRoute(pattern, requireOwner(handle)) }

	addPublicRoute(homePath, func(*requestContext) error { return apperror.ErrNotFound })
	addPublicRoute("GET "+signInPath, s.showSignIn)
	addPublicRoute("POST "+signInPath, s.signIn)
	addPublicRoute("GET /admin/forgot-password", s.showForgotPassword)
	addPublicRoute("POST /admin/forgot-password", s.requestPasswordReset)
	addPublicRoute("GET "+auth.SetPasswordPath, s.requirePasswordLink(s.showSetPassword))
	addPublicRoute("POST "+auth.SetPasswordPath, s.requirePasswordLink(s.setPassword))

	addManagerRoute("GET /admin/{$}", s.redirectToFirstPage)
	addOwnerRoute("GET /admin/start", s.showChecklist)
	addManagerRoute("GET /admin/account", s.showAccount)
	addManagerRoute("POST /admin/account", s.updateLanguage)
	addManagerRoute("POST /admin/account/password-link", s.sendOwnPasswordLink)
	addManagerRoute("POST /admin/sign-out", s.signOut)

	addManagerRoute("GET /admin/people", s.listPeople)
	addManagerRoute("GET /admin/people/new", s.showNewPerson)
	addManagerRoute("POST /admin/people/new", s.createPerson)
	addManagerRoute("GET /admin/people/{id}", s.showPerson)
	addManagerRoute("POST /admin/people/{id}", s.updatePerson)
	addManagerRoute("POST /admin/people/{id}/rates", s.setRate)
	addManagerRoute("POST /admin/people/{id}/rates/delete", s.deleteRate)
	addManagerRoute("POST /admin/people/{id}/invitation", s.resendInvitation)
	addManagerRoute("POST /admin/people/{id}/invitation-link", s.issueInvitationLink)
	addManagerRoute("GET /admin/people/{id}/deactivate", s.showDeactivation)
	addManagerRoute("POST /admin/people/{id}/deactivate", s.deactivatePerson)
	addManagerRoute("POST /admin/people/{id}/reactivate", s.reactivatePerson)

	addManagerRoute("GET /admin/people/import", s.showImport)
	addManagerRoute("GET /admin/people/import/template", s.downloadImportTemplate)
	router.Handle("POST /admin/people/import", s.serve(maxImportBodyBytes, s.requireSession(s.previewImport)))
	router.Handle("POST /admin/people/import/confirm", s.serve(maxImportBodyBytes, s.requireSession(s.confirmImport)))

	addOwnerRoute("GET /admin/venues", s.listVenues)
	addOwnerRoute("GET /admin/venues/new", s.showNewVenue)
	addOwnerRoute("POST /admin/venues/new", s.createVenue)
	addOwnerRoute("GET /admin/venues/{id}", s.showVenue)
	addOwnerRoute("POST /admin/venues/{id}", s.updateVenue)

	addOwnerRoute("GET /admin/positions", s.listPositions)
	addOwnerRoute("POST /admin/positions", s.createPosition)
	addOwnerRoute("GET /admin/positions/{id}", s.showPosition)
	addOwnerRoute("POST /admin/positions/{id}", s.updatePosition)
	addOwnerRoute("POST /admin/positions/{id}/delete", s.deletePosition)

	addOwnerRoute("GET /admin/shift-templates", s.listShiftTemplates)
	addOwnerRoute("GET /admin/shift-templates/{id}", s.showShiftTemplate)
	addOwnerRoute("POST /admin/shift-templates/{id}", s.updateShiftTemplate)

	addOwnerRoute("GET /admin/organization", s.showOrganization)
	addOwnerRoute("POST /admin/organization", s.updateSettings)
	addOwnerRoute("POST /admin/organization/overtime-rules", s.setOvertimeRule)
	addOwnerRoute("POST /admin/organization/overtime-rules/delete", s.deleteOvertimeRule)

	addManagerRoute("GET /admin/payroll", s.showPayroll)
	addManagerRoute("GET /admin/payroll/export", s.exportPayroll)
	addOwnerRoute("POST /admin/payroll/lock", s.lockPayroll)
	addOwnerRoute("POST /admin/payroll/reopen", s.reopenPayroll)

	addOwnerRoute("GET /admin/audit-log", s.showAuditLog)
	return router
}
