// Package faults tests the production binary while its process, database, mail server and photo storage fail.
package faults
