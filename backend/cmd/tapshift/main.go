// Command tapshift runs the Tapshift server and its administrative commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: tapshift <command> [flags]

Commands:
  serve                 Apply pending migrations and run the server
  migrate               Apply pending migrations
  create-organization   Create an organization and print its owner's set-password link
  reset-password        Print a set-password link for an account

Settings are environment variables. Run "tapshift <command> -h" for a command's flags.
`

var commands = map[string]func(ctx context.Context, args []string) error{
	"serve":               runServe,
	"migrate":             runMigrate,
	"create-organization": runCreateOrganization,
	"reset-password":      runResetPassword,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintf(os.Stderr, "tapshift %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}
