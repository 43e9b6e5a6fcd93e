package access

import (
	"slices"

	"lampwright/server/api"
)

var (
	clerkPermissions = []api.Permission{
		api.PermissionReadAssets,
		api.PermissionReportFaults,
	}
	operativePermissions = slices.Concat(clerkPermissions, []api.Permission{
		api.PermissionEditAssets,
		api.PermissionCompleteWork,
	})
	supervisorPermissions = slices.Concat(operativePermissions, []api.Permission{
		api.PermissionManageTickets,
		api.PermissionManageFaults,
		api.PermissionManageCableFaults,
		api.PermissionBulkUpdateAssets,
		api.PermissionImportAssets,
		api.PermissionRunReports,
		api.PermissionReadClaims,
	})
	adminPermissions = slices.Concat(supervisorPermissions, []api.Permission{
		api.PermissionDecideClaims,
		api.PermissionDeleteAssets,
		api.PermissionManageSettings,
	})

	permissionsByRole = map[api.Role][]api.Permission{
		api.RoleClerk:      clerkPermissions,
		api.RoleOperative:  operativePermissions,
		api.RoleSupervisor: supervisorPermissions,
		api.RoleAdmin:      adminPermissions,
	}
)

// ListPermissions returns what role may do. Callers must not modify the result.
func ListPermissions(role api.Role) []api.Permission {
	return permissionsByRole[role]
}

// HasPermission reports whether role includes permission.
func HasPermission(role api.Role, permission api.Permission) bool {
	return slices.Contains(permissionsByRole[role], permission)
}
